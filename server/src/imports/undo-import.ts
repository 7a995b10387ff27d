import type { ReplyOf } from '@pizza/core/api/contract';
import type { SheetKind } from '@pizza/core/imports/columns';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { columnsOf, lockCatalog, tableOf, tagHistory } from './write-changes';

export type UndoResult = ReplyOf<'POST /curator/imports/:id/undo'>;

/** Whether later work hangs on a record that the import added, so that it has to stay. */
const IS_BUILT_ON: Record<SheetKind, (importId: number) => RawBuilder<boolean>> = {
  places: () => sql`
    exists (select from price_entries where place_id = target.id)
    or exists (select from ratings where place_id = target.id)
    or exists (select from size_names where place_id = target.id)
    or exists (select from price_checks where place_id = target.id)`,
  prices: (importId) => sql`exists (
    select from price_history
    where price_entry_id = target.id and price_history.import_id is distinct from ${importId}
  )`,
};

async function revert(trx: Db, kind: SheetKind, importId: number): Promise<number> {
  const isUntouched = sql`change.import_id = ${importId} and change.revision = target.revision`;
  const removed = await sql`
    delete from ${tableOf(kind)} target using import_changes change
    where ${isUntouched} and change.before is null and not (${IS_BUILT_ON[kind](importId)})`.execute(
    trx,
  );
  // The old revision comes back too, so that the import before this one can be undone in its turn.
  const restored = await sql`
    update ${tableOf(kind)} target
    set (${columnsOf(kind)}, revision) = (${columnsOf(kind, 'earlier.')}, earlier.revision)
    from import_changes change, jsonb_populate_record(null::${tableOf(kind)}, change.before) earlier
    where ${isUntouched} and change.before is not null`.execute(trx);
  return Number(removed.numAffectedRows) + Number(restored.numAffectedRows);
}

/** Where a later import wrote over this one, undoing that must not bring this one's values back. */
async function passOnUndo(trx: Db, importId: number): Promise<void> {
  await sql`
    update import_changes later set before = own.before
    from import_changes own
    where own.import_id = ${importId} and (later.before -> 'revision')::bigint = own.revision
      and later.before is not null`.execute(trx);
}

async function forgetHistory(trx: Db, importId: number): Promise<void> {
  await trx.deleteFrom('priceHistory').where('importId', '=', importId).execute();
  await tagHistory(trx, null);
  // A price that was kept may have just lost the only record of its present value.
  await sql`
    insert into price_history (price_entry_id, price_cents, source_type, source_note, observed_at)
    select id, price_cents, source_type, source_note, refreshed_at from price_entries price
    where refreshed_at is not null and not exists (
      select from price_history seen
      where price_entry_id = price.id and seen.price_cents = price.price_cents
        and county_day(observed_at) = county_day(refreshed_at)
    )`.execute(trx);
}

/** Takes back what an import wrote, except where it has been edited since. Null if it never ran. */
export function undoImport(db: Db, importId: number): Promise<UndoResult | null> {
  return db.transaction().execute(async (trx) => {
    await lockCatalog(trx);
    const applied = await trx
      .updateTable('imports')
      .set({ state: 'undone' })
      .where('id', '=', importId)
      .where('state', 'in', ['applied', 'undone'])
      .returning('kind')
      .executeTakeFirst();
    if (!applied) return null;

    // Just after a large import the planner's statistics are stale, and it would loop over all pairs.
    await sql`analyze import_changes, price_history, ${tableOf(applied.kind)}`.execute(trx);
    await tagHistory(trx, importId);
    const undone = await revert(trx, applied.kind, importId);
    await passOnUndo(trx, importId);
    if (applied.kind === 'prices') await forgetHistory(trx, importId);
    const changes = await trx
      .deleteFrom('importChanges')
      .where('importId', '=', importId)
      .executeTakeFirst();
    return { undone, kept: Number(changes.numDeletedRows) - undone };
  });
}
