create type role as enum (
  'client', 'management', 'operations', 'preparer', 'photographer', 'editor', 'designer',
  'publisher', 'sales', 'marketing', 'accounts', 'hr', 'pr', 'guard'
);
create type language as enum ('en', 'ar');

create table departments (
  id uuid primary key,
  name text not null,
  search_text text not null constraint department_name_taken unique
);

create table clients (
  id uuid primary key,
  name text not null,
  search_text text not null,
  phone text not null,
  email text,
  salesperson_id uuid,
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on clients (search_text, id);
create index on clients (id) where deleted_at is not null;

create table users (
  id uuid primary key,
  username text not null constraint username_taken unique,
  name text not null,
  search_text text not null,
  role role not null,
  department_id uuid references departments,
  client_id uuid references clients,
  language language not null default 'ar',
  active boolean not null default true,
  deactivated_at timestamptz,
  password_hash text,
  -- Set while the password is a one-use one that management issued.
  password_expires_at timestamptz,
  created_at timestamptz not null,
  check ((role = 'client') = (client_id is not null))
);
create index on users (search_text, id);
create index on users (role);
create index on users (client_id);
create index on users (department_id);
create index on users (search_text, id) where role <> 'client';

alter table clients add foreign key (salesperson_id) references users;

-- The logins that were deactivated because their client was deleted, and that restoring it brings back.
create table trashed_client_logins (
  user_id uuid not null references users,
  client_id uuid not null references clients,
  primary key (client_id, user_id)
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  address text not null,
  -- The refresh token that was exchanged last. Only it and its successors are still good.
  last_refresh_hash text,
  created_at timestamptz not null,
  ended_at timestamptz
);
create index on sign_ins (user_id);

create table tokens (
  refresh_hash text primary key,
  access_hash text not null unique,
  sign_in_id uuid not null references sign_ins,
  predecessor_hash text,
  issued_at timestamptz not null
);

create table failed_guesses (
  username text not null,
  address text not null,
  at timestamptz not null
);
create index on failed_guesses (username, at);
create index on failed_guesses (address, at);
