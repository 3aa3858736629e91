create table media (
  id uuid primary key,
  owner_id uuid not null references users,
  purpose text not null,
  -- The record that this belongs to. Its table follows from the purpose.
  ref_id uuid,
  size bigint not null,
  created_at timestamptz not null,
  -- Noted about once an hour while bytes arrive, to tell a slow upload from an abandoned one.
  last_chunk_at timestamptz,
  -- Set once the file has arrived whole, passed its checks and been stored.
  stored_at timestamptz,
  -- When it was first found that no record points to this stored file.
  unused_since timestamptz
);
create index on media (created_at) where stored_at is null;
