import type { Pool } from 'pg';

/** PostgreSQL builds the JSON, which is several times as fast as parsing rows to print them again. */
export const PLACE_JSON = `
select row_to_json(place)::text as json from (
  select id, name, type, is_chain as "isChain", chain_name as "chainName", address, lat, lng, phone,
    order_url as "orderUrl", menu_source_url as "menuSourceUrl", tax_basis_points as "taxBasisPoints",
    delivery_fee_cents as "deliveryFeeCents", delivery_minimum_cents as "deliveryMinimumCents",
    osm_id as "osmId", updated_at as "updatedAt",
    (
      select coalesce(array_to_json(array_agg(price)), '[]') from (
        select id, item_name as "itemName", category, size_label as "sizeLabel",
          price_cents as "priceCents", source_type as "sourceType", source_note as "sourceNote",
          refreshed_at as "refreshedAt", deal, confirmed_at as "confirmedByScoutsAt"
        from price_entries entry
        left join confirmed_prices confirmed on confirmed.place_id = $1 and price_entry_id = entry.id
        where entry.place_id = $1 and retired_at is null
          and coalesce(deal ->> 'endsOn' >= county_day($2)::text, true)
        order by price_cents, id
      ) price
    ) as prices
  from places where id = $1 and active
) place`;

export async function placeJson(pool: Pool, id: string, now: Date): Promise<string | undefined> {
  const query = { name: 'place-json', text: PLACE_JSON, values: [id, now.toISOString()] };
  return (await pool.query<{ json: string }>(query)).rows[0]?.json;
}
