/** What scouts say about prices. It is kept apart from the prices, which only curators write. */
export const priceChecks = `
create table price_checks (
  id integer primary key generated always as identity,
  member_id uuid not null references members on delete cascade,
  claim jsonb not null,
  kind text generated always as (claim ->> 'kind') stored,
  place_id text references places on delete cascade,
  price_entry_id integer references price_entries on delete cascade,
  state text not null check (state in ('counted', 'open', 'accepted', 'declined')),
  created_at timestamptz not null,
  -- A confirmation counts by itself. Everything else waits for a curator.
  check ((state = 'counted') = (claim ->> 'kind' = 'still_right'))
);
create unique index price_checks_once_a_day
  on price_checks (member_id, md5(claim::text), county_day(created_at));
create unique index price_checks_open_once
  on price_checks (member_id, md5(claim::text)) where state = 'open';
create index on price_checks (price_entry_id, created_at);
create index on price_checks (place_id) where state = 'open';

-- A suspension takes the member's checks off the curators' desk, and lifting it puts them back.
create view waiting_checks as
select checks.id, checks.place_id, checks.price_entry_id
from price_checks checks join members on members.id = checks.member_id
where checks.state = 'open' and not members.is_suspended;

-- A confirmation counts only if it is of the present price and came after the curator's own check.
create view confirmations as
select checks.id, checks.price_entry_id, checks.member_id, checks.created_at, price.place_id
from price_checks checks
join price_entries price on price.id = checks.price_entry_id
join members on members.id = checks.member_id
where checks.state = 'counted'
  and (checks.claim -> 'seenCents')::integer = price.price_cents
  and price.retired_at is null
  and checks.created_at > coalesce(price.refreshed_at, '-infinity')
  and not members.is_suspended;

-- Confirmations that another scout seconded within a week, before or after.
create view seconded_confirmations as
select * from confirmations own
where exists (
  select from confirmations other
  where other.price_entry_id = own.price_entry_id
    and other.member_id <> own.member_id
    and other.created_at between own.created_at - interval '168 hours' and own.created_at + interval '168 hours'
);

create view confirmed_prices as
select place_id, price_entry_id, max(created_at) as confirmed_at
from seconded_confirmations group by place_id, price_entry_id;

create trigger note_confirmation after insert on price_checks for each row
  when (new.state = 'counted') execute function note_catalog_change();
create trigger note_withdrawn_confirmation after delete on price_checks for each row
  when (old.state = 'counted') execute function note_catalog_change();
create trigger note_suspension after update of is_suspended on members
  execute function note_catalog_change();
`;
