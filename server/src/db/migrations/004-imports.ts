/** Imports, what it takes to undo one, and the history of every price. */
export const imports = `
create table imports (
  id integer primary key generated always as identity,
  kind text not null check (kind in ('places', 'prices')),
  file_name text not null,
  file bytea,
  state text not null default 'draft' check (state in ('draft', 'working', 'applied', 'undone')),
  options jsonb,
  locations jsonb not null default '{"found": []}',
  progress jsonb,
  report json,
  failure text,
  created_by uuid references members on delete set null,
  created_at timestamptz not null default now(),
  heartbeat_at timestamptz
);

-- Each record that an import wrote. One that is still at this revision has not been edited since.
-- There are no foreign keys, which would double the cost of an import and protect nothing.
create table import_changes (
  import_id integer not null,
  revision bigint not null,
  before jsonb
);
create index on import_changes (import_id);

create table price_history (
  id bigint primary key generated always as identity,
  price_entry_id integer not null references price_entries on delete cascade,
  price_cents integer not null check (price_cents > 0),
  source_type text not null,
  source_note text,
  observed_at timestamptz,
  import_id integer default nullif(current_setting('pizza.import_id', true), '')::integer
);
create index on price_history (price_entry_id, county_day(observed_at));

create function record_new_prices() returns trigger language plpgsql as $$
begin
  insert into price_history (price_entry_id, price_cents, source_type, source_note, observed_at)
  select id, price_cents, source_type, source_note, refreshed_at from added;
  return null;
end $$;

create function record_changed_price() returns trigger language plpgsql as $$
begin
  insert into price_history (price_entry_id, price_cents, source_type, source_note, observed_at)
  values (new.id, new.price_cents, new.source_type, new.source_note, new.refreshed_at);
  return null;
end $$;

-- Triggers keep the history, so that no way of writing a price can forget to.
create trigger record_new_prices after insert on price_entries
  referencing new table as added execute function record_new_prices();
create trigger record_changed_price after update on price_entries for each row
  when ((old.price_cents, old.source_type, old.source_note, county_day(old.refreshed_at))
    is distinct from (new.price_cents, new.source_type, new.source_note, county_day(new.refreshed_at)))
  execute function record_changed_price();
`;
