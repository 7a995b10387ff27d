import { taxRatesSchema } from '@pizza/core/api/curation';
import { readPercent } from '@pizza/core/imports/read-values';
import { plainPercent, type TaxRates } from '@pizza/core/value/tax';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { CatalogNotLoaded, useCatalog } from '../catalog/catalog-provider';
import { AS_DECIMAL } from '../forms/field-kinds';
import { FormText } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { typed } from '../forms/typed';
import { useSavedForm } from '../forms/use-saved-form';
import { useFinish } from '../navigation/use-finish';
import { Text } from '../ui/text';

const rate = typed(readPercent, taxRatesSchema.shape.preparedBasisPoints);
const schema = z.object({ preparedBasisPoints: rate, groceryBasisPoints: rate });

const toTyped = (rates: TaxRates): z.input<typeof schema> => ({
  preparedBasisPoints: plainPercent(rates.preparedBasisPoints),
  groceryBasisPoints: plainPercent(rates.groceryBasisPoints),
});

function TaxRatesForm({ latest }: { latest: TaxRates }): ReactNode {
  const [seen, setSeen] = useState(latest);
  const form = useSavedForm({
    schema,
    initial: toTyped(seen),
    send: (api, rates) => api('PUT /curator/tax-rates', { body: { seen, rates } }),
    onDone: useFinish('Tax rates saved.'),
  });
  return (
    <FormScreen form={form} action="Save rates" onCatchUp={() => setSeen(latest)}>
      <Text>
        Plans use these to estimate totals. For a place in a town or city with its own meals tax,
        set the rate in that place’s editor.
      </Text>
      <FormText
        {...AS_DECIMAL}
        form={form}
        name="preparedBasisPoints"
        label="Prepared food"
        hint="Sales tax plus the county’s meals tax."
      />
      <FormText {...AS_DECIMAL} form={form} name="groceryBasisPoints" label="Groceries" />
    </FormScreen>
  );
}

export function TaxRatesScreen(): ReactNode {
  const catalog = useCatalog();
  return catalog ? <TaxRatesForm latest={catalog.taxRates} /> : <CatalogNotLoaded />;
}
