import { sql } from 'kysely';
import type { Db } from '../db/database';

/** Once a curator has written these prices, accepts the open disputes that they bear out. */
export async function settleDisputes(
  trx: Db,
  priceIds: number[],
  { declineOthers }: { declineOthers: boolean },
): Promise<void> {
  const isBorneOut = sql`case kind
    when 'no_longer_sold' then price.retired_at is not null
    else price.retired_at is null and (claim -> 'priceCents')::integer = price.price_cents
  end`;
  await sql`
    update price_checks set state = case when ${isBorneOut} then 'accepted' else 'declined' end
    from price_entries price
    where price.id = price_entry_id and price.id = any(${priceIds}) and state = 'open'
      and (${declineOthers} or ${isBorneOut})`.execute(trx);
}
