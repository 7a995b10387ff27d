import { toggled } from '@pizza/core/collections';
import { DEAL_FULFILLMENTS, describeDeal, WEEKDAY_NAMES } from '@pizza/core/prices/deal';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormDate, FormText } from '../../forms/fields';
import { AS_IF_TYPED } from '../../forms/use-saved-form';
import { Chip, ChipGroup } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Columns } from '../../ui/layout';
import { textRoom } from '../../ui/theme';
import { Disclosure } from './disclosure';
import { priceFormSchema, type PriceForm } from './price-form-schema';

export function DealFields({ form }: { form: PriceForm }): ReactNode {
  const typedDeal = useWatch({ control: form.control, name: 'deal' });
  const deal = priceFormSchema.shape.deal.safeParse(typedDeal).data ?? {};
  const toggleDay = (day: number): void =>
    form.setValue('deal.weekdays', toggled(typedDeal.weekdays, day).sort(), AS_IF_TYPED);
  return (
    <Disclosure
      title="Deal conditions"
      summary={describeDeal(deal) || 'None: this is a regular price'}
      mustShow={Boolean(form.formState.errors.deal)}
    >
      <Columns least={textRoom(140)}>
        <FormText
          form={form}
          name="deal.minQuantity"
          label="Minimum quantity"
          hint="The price is for each."
          inputMode="numeric"
        />
        <FormText
          form={form}
          name="deal.bundleQuantity"
          label="Pizzas in the bundle"
          hint="The price is for all."
          inputMode="numeric"
        />
      </Columns>
      <Columns least={textRoom(140)}>
        <FormText
          form={form}
          name="deal.code"
          label="Code"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText
          form={form}
          name="deal.membership"
          label="Card or membership"
          autoCapitalize="words"
        />
      </Columns>
      <FormChoice
        form={form}
        name="deal.only"
        label="Good for"
        options={[null, ...DEAL_FULFILLMENTS]}
        nameOf={(only) => (only ? describeDeal({ only }) : 'Either')}
      />
      <Field label="Days" hint="Choose none for every day.">
        <ChipGroup label="Days">
          {WEEKDAY_NAMES.map((name, index) => (
            <Chip
              key={name}
              label={name}
              isOn={typedDeal.weekdays.includes(index + 1)}
              onPress={() => toggleDay(index + 1)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormDate form={form} name="deal.endsOn" label="Last day" isOptional />
    </Disclosure>
  );
}
