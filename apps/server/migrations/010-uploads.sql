-- Noted about once an hour while bytes arrive, to tell a slow upload from an abandoned one.
alter table media add column last_chunk_at timestamptz;
create index on media (created_at) where stored_at is null;
