/** Ratings, their running totals, and moderation. */
export const ratings = `
create domain score as smallint check (value between 1 and 5);

create table ratings (
  id uuid primary key default gen_random_uuid(),
  position integer generated always as identity,
  place_id text not null references places,
  author_id uuid not null references members on delete cascade,
  quality score not null,
  value score not null,
  price_accuracy score not null,
  fulfillment_score score not null,
  fulfillment_method text not null
    check (fulfillment_method in ('pickup', 'delivery', 'dine_in', 'grocery')),
  amount_paid_cents integer not null check (amount_paid_cents between 0 and 50000),
  visit_date date not null,
  comment text not null default '' check (char_length(comment) <= 500),
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  unique (author_id, place_id, visit_date)
);
create index on ratings (place_id, position);

-- Sums over each place's visible ratings, so that an average never reads the ratings themselves.
create table rating_totals (
  place_id text primary key references places on delete cascade,
  count integer not null,
  quality integer not null,
  value integer not null,
  price_accuracy integer not null,
  fulfillment_score integer not null
);

-- Adds (1) or takes away (-1) the changed rows. Going in order of place rules out deadlock.
create function tally_ratings() returns trigger language plpgsql as $$
declare
  sign integer := tg_argv[0];
begin
  insert into rating_totals as totals
  select place_id, sign * count(*), sign * sum(quality), sign * sum(value),
    sign * sum(price_accuracy), sign * sum(fulfillment_score)
  from changed where status = 'visible' group by place_id order by place_id
  on conflict (place_id) do update set
    count = totals.count + excluded.count,
    quality = totals.quality + excluded.quality,
    value = totals.value + excluded.value,
    price_accuracy = totals.price_accuracy + excluded.price_accuracy,
    fulfillment_score = totals.fulfillment_score + excluded.fulfillment_score;
  return null;
end $$;

create trigger tally_inserted after insert on ratings
  referencing new table as changed execute function tally_ratings('1');
create trigger tally_deleted after delete on ratings
  referencing old table as changed execute function tally_ratings('-1');
create trigger tally_updated_from after update on ratings
  referencing old table as changed execute function tally_ratings('-1');
create trigger tally_updated_to after update on ratings
  referencing new table as changed execute function tally_ratings('1');

create table blocks (
  blocker_id uuid not null references members on delete cascade,
  blocked_id uuid not null references members on delete cascade,
  created_at timestamptz not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

-- Entries hold references and no words, so that deleting a member removes them from the log too.
create table moderation_log (
  id integer primary key generated always as identity,
  action text not null check (action in ('hide', 'dismiss', 'suspend')),
  curator_id uuid references members on delete set null,
  member_id uuid references members on delete set null,
  rating_id uuid references ratings on delete set null deferrable initially deferred,
  place_id text references places on delete set null,
  created_at timestamptz not null default now(),
  undone_at timestamptz,
  undone_by uuid references members on delete set null
);
create index on moderation_log (rating_id);

create table reports (
  id integer primary key generated always as identity,
  rating_id uuid not null references ratings on delete cascade,
  reporter_id uuid not null references members on delete cascade,
  reason text not null check (reason in ('spam', 'offensive', 'false_price', 'other')),
  note text not null default '',
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  closed_by integer references moderation_log,
  created_at timestamptz not null default now(),
  unique (rating_id, reporter_id)
);
create index on reports (reporter_id);
create index on reports (rating_id) where state = 'open';

-- Mail that curators are owed. It waits here, so that an outage of the mail server loses none.
create table pending_notices (
  rating_id uuid primary key references ratings on delete cascade,
  due_at timestamptz not null
);
`;
