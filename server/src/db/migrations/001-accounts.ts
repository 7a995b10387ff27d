/** The installation, members, and what signs them in. */
export const accounts = `
create table installation (
  only_row boolean primary key default true check (only_row),
  secret_check text,
  holds_samples boolean not null default false,
  catalog_version uuid not null default gen_random_uuid(),
  -- Prepared food pays 6% sales tax and the county's 4% meals tax. Groceries pay 1%.
  prepared_basis_points integer not null default 1000 check (prepared_basis_points >= 0),
  grocery_basis_points integer not null default 100 check (grocery_basis_points >= 0)
);
insert into installation default values;

create table members (
  id uuid primary key default gen_random_uuid(),
  nickname text check (char_length(nickname) between 3 and 20),
  is_curator boolean not null default false,
  is_suspended boolean not null default false,
  rules_accepted_at timestamptz,
  created_at timestamptz not null default now()
);
create unique index members_nickname on members (lower(nickname));

create table credentials (
  email_hash text primary key,
  member_id uuid not null unique references members on delete cascade,
  password_hash text
);

create table sessions (
  token_hash text primary key,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  carrier text not null check (carrier in ('token', 'cookie')),
  created_at timestamptz not null,
  last_used_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (member_id);

create table codes (
  challenge_hash text primary key,
  email_hash text not null,
  purpose text not null check (purpose in ('sign_up', 'sign_in', 'reset')),
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);
create index on codes (email_hash);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
