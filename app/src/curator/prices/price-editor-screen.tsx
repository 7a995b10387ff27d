import type { CuratedPrice, Workspace } from '@pizza/core/api/curation';
import { countyDay } from '@pizza/core/county/time';
import type { Place } from '@pizza/core/places/place';
import { SOURCE_LABELS, SOURCE_TYPES } from '@pizza/core/prices/price-entry';
import { useState, type ReactNode } from 'react';
import { AS_CATEGORY, AS_DOLLARS } from '../../forms/field-kinds';
import { FormChoice, FormDate, FormText, FormToggle } from '../../forms/fields';
import { FormScreen } from '../../forms/form-screen';
import { AS_IF_TYPED, useSavedForm } from '../../forms/use-saved-form';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import type { ScreenProps } from '../../navigation/params';
import { useFinish } from '../../navigation/use-finish';
import { LoadedFresh } from '../../runtime/loaded';
import { useRead } from '../../runtime/use-read';
import { Columns } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { textRoom } from '../../ui/theme';
import { BranchPicker } from '../branch-picker';
import { DealFields } from './deal-fields';
import { priceAsTyped, priceFormSchema, refreshedAtFor } from './price-form-schema';
import { SizeFields } from './size-fields';

function likelyAt({ type, chainName }: Place): Pick<CuratedPrice, 'category' | 'sourceType'> {
  if (type === 'grocery') return { category: 'frozen', sourceType: 'store_shelf' };
  return { category: 'whole_pizza', sourceType: chainName ? 'chain_site' : 'public_menu' };
}

function PriceEditor({
  workspace,
  latest,
}: {
  workspace: Workspace;
  latest: CuratedPrice | undefined;
}): ReactNode {
  const { place, branches } = workspace;
  const [seen, setSeen] = useState(latest);
  const [branchIds, setBranchIds] = useState<string[]>([]);
  // Fixed when the form opens, so that a retry sends exactly the same price.
  const [now] = useState(Date.now);
  const today = countyDay(now);

  const form = useSavedForm({
    schema: priceFormSchema,
    initial: priceAsTyped(seen ?? { ...likelyAt(place), refreshedAt: new Date(now).toISOString() }),
    async send(api, values) {
      const fields = {
        ...values,
        refreshedAt: refreshedAtFor(values.refreshedAt, seen?.refreshedAt, now),
      };
      if (seen)
        await api('PUT /curator/prices/:id', {
          params: { id: seen.id },
          body: { ...fields, branchIds, revision: seen.revision },
        });
      else
        await api('POST /curator/places/:id/prices', {
          params: { id: place.id },
          body: { ...fields, branchIds },
        });
    },
    onDone: useFinish('Price saved.'),
  });

  // A new amount under the old date would rewrite that day's history.
  function dateToday(): void {
    if (!form.getFieldState('refreshedAt').isDirty)
      form.setValue('refreshedAt', today, AS_IF_TYPED);
  }

  // They were corrections of the old size.
  function dropOldCorrections(): void {
    for (const name of ['areaSqIn', 'weightOz'] as const) {
      if (!form.getFieldState(name).isDirty) form.setValue(name, '', AS_IF_TYPED);
    }
  }

  return (
    <FormScreen form={form} action="Save price" onCatchUp={() => setSeen(latest)}>
      <Heading>{place.name}</Heading>
      <FormText form={form} name="itemName" label="Item" autoCapitalize="words" />
      <Columns least={textRoom(140)}>
        <FormText
          form={form}
          name="sizeLabel"
          label="Size"
          hint="Like Large 14 in, or 20 oz."
          onChange={dropOldCorrections}
        />
        <FormText
          {...AS_DOLLARS}
          form={form}
          name="priceCents"
          label="Price"
          onChange={dateToday}
        />
      </Columns>
      <FormChoice {...AS_CATEGORY} form={form} name="category" />
      <SizeFields form={form} workspace={workspace} />
      <DealFields form={form} />
      <FormChoice
        form={form}
        name="sourceType"
        label="Source"
        options={SOURCE_TYPES}
        nameOf={(source) => SOURCE_LABELS[source]}
      />
      <FormText form={form} name="sourceNote" label="Source note" hint="Optional, and public." />
      <FormDate
        form={form}
        name="refreshedAt"
        label="Refreshed"
        hint="The day on which you saw this price."
        latest={today}
        isOptional
      />
      {seen && (
        <FormToggle
          form={form}
          name="isRetired"
          label="Retired"
          hint="A retired price keeps its history, but residents don’t see it."
        />
      )}
      <BranchPicker
        branches={branches}
        chosen={branchIds}
        onChange={setBranchIds}
        hint="A branch that has its own price for this item keeps it."
      />
    </FormScreen>
  );
}

export function EditPriceScreen({ route: { params } }: ScreenProps<'EditPrice'>): ReactNode {
  return (
    <LoadedFresh query={useRead('GET /curator/places/:id', { params: { id: params.id } })}>
      {(workspace) => {
        const latest = workspace.prices.find(({ id }) => String(id) === params.price);
        return params.price && !latest ? (
          <NotFoundScreen />
        ) : (
          <PriceEditor workspace={workspace} latest={latest} />
        );
      }}
    </LoadedFresh>
  );
}
