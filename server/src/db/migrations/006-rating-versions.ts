/** What tells every server that a page of ratings has changed. */
export const ratingVersions = `
-- Every write of a visible rating already updates its place's totals.
alter table rating_totals add version uuid not null default gen_random_uuid();

create function take_version() returns trigger language plpgsql as $$
begin
  new.version := gen_random_uuid();
  return new;
end $$;

create trigger take_version before update on rating_totals for each row
  execute function take_version();

-- Nicknames and reports show on ratings too. They change seldom and can bear on many places, so
-- they share one version. It moves as the transaction commits, when no other lock is still to take.
alter table installation add ratings_version uuid not null default gen_random_uuid();

create function move_ratings_version() returns trigger language plpgsql as $$
begin
  update installation set ratings_version = gen_random_uuid();
  return null;
end $$;

create constraint trigger move_ratings_version after insert or update or delete on reports
  deferrable initially deferred for each row execute function move_ratings_version();
create constraint trigger move_ratings_version after update on members
  deferrable initially deferred for each row when (old.nickname <> new.nickname)
  execute function move_ratings_version();
`;
