import { KNOWN_CHAINS, type Chain } from '@pizza/core/places/chains';
import { matchesSearch } from '@pizza/core/search';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AS_DECIMAL, AS_LINK, AS_PLACE_TYPE } from '../../forms/field-kinds';
import { FormChoice, FormText } from '../../forms/fields';
import { AS_IF_TYPED } from '../../forms/use-saved-form';
import { Chip, ChipGroup } from '../../ui/chip';
import { Columns, Section, Stack } from '../../ui/layout';
import { textRoom } from '../../ui/theme';
import type { PlaceForm } from './place-form-schema';
import { PositionFields } from './position-fields';

const MAX_SUGGESTIONS = 5;

/** Known chains that fit what has been typed. Choosing one fills in its type and official link. */
function ChainSuggestions({ form }: { form: PlaceForm }): ReactNode {
  const [chainName, name, orderUrl] = useWatch({
    control: form.control,
    name: ['chainName', 'name', 'orderUrl'],
  });
  const typedName = (chainName || name).trim();
  const chains = KNOWN_CHAINS.filter(
    (chain) =>
      typedName && matchesSearch(chain.name, typedName) && !(chain.name === chainName && orderUrl),
  );

  function choose(chain: Chain): void {
    form.setValue('chainName', chain.name, AS_IF_TYPED);
    form.setValue('type', chain.type, AS_IF_TYPED);
    if (matchesSearch(chain.name, name)) form.setValue('name', chain.name, AS_IF_TYPED);
    // A branch's own page is a better link than the chain's.
    const hasOwnLink = orderUrl && !KNOWN_CHAINS.some(({ website }) => website === orderUrl);
    if (!hasOwnLink) form.setValue('orderUrl', chain.website, AS_IF_TYPED);
  }

  if (chains.length === 0) return null;
  return (
    <ChipGroup label="Known chains">
      {chains.slice(0, MAX_SUGGESTIONS).map((chain) => (
        <Chip
          key={chain.name}
          role="button"
          icon="add"
          label={chain.name}
          onPress={() => choose(chain)}
        />
      ))}
    </ChipGroup>
  );
}

export function PlaceFields({ form }: { form: PlaceForm }): ReactNode {
  return (
    <Columns least={420} gap="xl">
      <Section title="What it is">
        <FormText form={form} name="name" label="Name" autoCapitalize="words" />
        <FormText
          form={form}
          name="chainName"
          label="Chain"
          hint="Leave it empty for an independent place."
          autoCapitalize="words"
        />
        <ChainSuggestions form={form} />
        <FormChoice {...AS_PLACE_TYPE} form={form} name="type" />
        <FormText {...AS_LINK} form={form} name="orderUrl" label="Order link" />
        <FormText
          {...AS_LINK}
          form={form}
          name="menuSourceUrl"
          label="Menu link"
          hint="Where you check its prices."
        />
        <FormText form={form} name="phone" label="Phone" inputMode="tel" />
      </Section>
      <Stack gap="xl">
        <PositionFields form={form} />
        <Section title="Tax and delivery">
          <Columns least={textRoom(140)}>
            <FormText
              {...AS_DECIMAL}
              form={form}
              name="deliveryFeeCents"
              label="Delivery fee"
              hint="Empty is unknown, 0 is free."
            />
            <FormText
              {...AS_DECIMAL}
              form={form}
              name="deliveryMinimumCents"
              label="Minimum order"
              hint="For delivery, before tax."
            />
            <FormText
              {...AS_DECIMAL}
              form={form}
              name="taxBasisPoints"
              label="Own tax rate"
              hint="On all it sells. Empty uses the county’s."
            />
          </Columns>
        </Section>
      </Stack>
    </Columns>
  );
}
