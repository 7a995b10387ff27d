import type { Workspace } from '@pizza/core/api/curation';
import { describeFacts } from '@pizza/core/value/describe-facts';
import { itemFacts } from '@pizza/core/value/item-facts';
import { KIND_LABELS } from '@pizza/core/value/kinds';
import { dotted } from '@pizza/core/words';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { AS_DECIMAL } from '../../forms/field-kinds';
import { FormChoice, FormText } from '../../forms/fields';
import { useStack } from '../../navigation/use-stack';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { textRoom } from '../../ui/theme';
import { Disclosure } from './disclosure';
import { priceFormSchema, type PriceForm } from './price-form-schema';

const descriptionSchema = priceFormSchema
  .omit({ priceCents: true, sourceNote: true })
  .extend({ itemName: z.string() });

/** Shows what is understood of the item as it is typed, and takes corrections. */
export function SizeFields({
  form,
  workspace,
}: {
  form: PriceForm;
  workspace: Workspace;
}): ReactNode {
  const stack = useStack();
  const item = descriptionSchema.safeParse(useWatch({ control: form.control })).data;
  const facts = item && itemFacts(item, workspace.sizeNames);
  const { areaSqIn, weightOz, slicesPerPizza } = form.formState.errors;
  return (
    <Disclosure
      title={
        facts
          ? `${item.areaSqIn || item.weightOz ? 'Corrected to' : 'Read as'}: ${dotted(describeFacts(facts), ...facts.kinds.map((kind) => KIND_LABELS[kind]))}`
          : 'Size'
      }
      summary="Correct the size, or give a slice’s share"
      mustShow={Boolean(areaSqIn ?? weightOz ?? slicesPerPizza)}
    >
      <Columns least={textRoom(140)}>
        <FormText
          {...AS_DECIMAL}
          form={form}
          name="areaSqIn"
          label="Square inches"
          hint="Of all that the price buys."
        />
        <FormText
          {...AS_DECIMAL}
          form={form}
          name="weightOz"
          label="Ounces"
          hint="Of all that the price buys."
        />
      </Columns>
      <FormText
        form={form}
        name="slicesPerPizza"
        label="Slices per pizza"
        hint="For a slice. Put the whole pizza’s diameter in Size."
        inputMode="numeric"
      />
      <FormChoice
        form={form}
        name="isMeal"
        label="Is it a meal?"
        hint="What is not a meal never wins Best value or enters a plan."
        options={[null, true, false]}
        nameOf={(isMeal) => (isMeal === null ? 'Go by its name' : isMeal ? 'Yes' : 'No')}
      />
      <Button
        label="Say what “Large” means here"
        onPress={() => stack.navigate('SizeNames', { id: workspace.place.id })}
      />
    </Disclosure>
  );
}
