import { batchesOf } from '@pizza/core/collections';
import type { SheetKind } from '@pizza/core/imports/columns';
import { sql, type RawBuilder } from 'kysely';
import { PLACE_FIELDS, PRICE_FIELDS } from '../catalog/columns';
import type { Db } from '../db/database';

/** Records to write, with the fields of their table. Those that change a stored one have its id. */
export type Changes = Record<'added' | 'changed' | 'older', Record<string, unknown>[]>;

export interface Writing {
  trx: Db;
  kind: SheetKind;
  importId: number;
  curatorId: string | null;
}

const BATCH_SIZE = 5_000;

const WRITTEN = {
  places: { table: 'places', fields: [...PLACE_FIELDS, 'active'] },
  prices: { table: 'price_entries', fields: [...PRICE_FIELDS, 'placeId', 'retiredAt'] },
};

export const tableOf = (kind: SheetKind): RawBuilder<unknown> => sql.table(WRITTEN[kind].table);

/** The columns that an import writes, each with an optional prefix such as "given.". */
export const columnsOf = (kind: SheetKind, prefix = ''): RawBuilder<unknown> =>
  sql.join(WRITTEN[kind].fields.map((field) => sql.ref(prefix + field)));

/** Holds off other writers, though not readers, so that nothing moves between planning and writing. */
export async function lockCatalog(trx: Db): Promise<void> {
  await sql`lock table places, price_entries in share row exclusive mode`.execute(trx);
}

/** Marks the history that this transaction writes as the import's, so that an undo can find it. */
export async function tagHistory(trx: Db, importId: number | null): Promise<void> {
  await sql`select set_config('pizza.import_id', ${String(importId ?? '')}, true)`.execute(trx);
}

/** A batch as a table named "given". One JSON value is far quicker than a parameter per cell. */
function asTable(kind: SheetKind, records: Record<string, unknown>[]): RawBuilder<unknown> {
  const fields = ['id', ...WRITTEN[kind].fields];
  const columns = fields.map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const rows = records.map((record) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, index) => (row[columns[index]] = record[field] ?? undefined));
    return row;
  });
  return sql`json_populate_recordset(null::${tableOf(kind)}, ${JSON.stringify(rows)}) given`;
}

type Statement = (writing: Writing, given: RawBuilder<unknown>) => RawBuilder<unknown>;

const STATEMENTS: Record<keyof Changes, Statement> = {
  added: ({ kind, importId, curatorId }, given) => {
    const [column, value] =
      kind === 'prices' ? [sql`, created_by`, sql`, ${curatorId}`] : [sql``, sql``];
    return sql`
      with written as (
        insert into ${tableOf(kind)} (${columnsOf(kind)}${column})
        select ${columnsOf(kind)}${value} from ${given}
        returning revision
      )
      insert into import_changes (import_id, revision) select ${importId}, revision from written`;
  },

  changed: ({ kind, importId }, given) => sql`
    with written as (
      update ${tableOf(kind)} target set (${columnsOf(kind)}) = (${columnsOf(kind, 'given.')})
      from ${given} join ${tableOf(kind)} earlier on earlier.id = given.id
      where target.id = given.id
      returning target.revision, to_jsonb(earlier) - 'created_by' as before
    )
    insert into import_changes select ${importId}, revision, before from written`,

  older: (_, given) => sql`
    insert into price_history (price_entry_id, price_cents, source_type, source_note, observed_at)
    select price.id, given.price_cents, given.source_type, given.source_note, given.refreshed_at
    from ${given}
    join price_entries price on price.place_id = given.place_id
      and price_identity(price.item_name, price.category, price.size_label, price.deal)
        = price_identity(given.item_name, given.category, given.size_label, given.deal)
    where given.price_cents is distinct from (
      select seen.price_cents from price_history seen
      where price_entry_id = price.id and county_day(observed_at) = county_day(given.refreshed_at)
      order by seen.id desc limit 1
    )`,
};

export async function writeChanges(
  writing: Writing,
  changes: Changes,
  onProgress: (share: number) => void,
): Promise<void> {
  const total = changes.added.length + changes.changed.length + changes.older.length;
  let written = 0;
  // Older rows go last, since the price that they are the history of may be new.
  for (const outcome of ['added', 'changed', 'older'] as const) {
    for (const batch of batchesOf(changes[outcome], BATCH_SIZE)) {
      await STATEMENTS[outcome](writing, asTable(writing.kind, batch)).execute(writing.trx);
      onProgress((written += batch.length) / total);
    }
  }
}
