create type conversation_kind as enum (
  'direct', 'group', 'question', 'client', 'publisher', 'preparation', 'sales'
);
create type message_type as enum ('text', 'image', 'voice');
create type email_state as enum ('received', 'queued', 'sent', 'failed');

create table conversations (
  id uuid primary key default gen_random_uuid(),
  kind conversation_kind not null,
  -- For the kinds of which there is only one: the id of its client or its episode, or of its two people.
  subject text,
  client_id uuid references clients,
  episode_id uuid references episodes,
  -- A group's.
  title text,
  search_text text,
  -- Goes up whenever a message is added or changed, so that a phone can ask for only what it has missed.
  revision integer not null default 0,
  last_position integer not null default 0,
  -- Null, and so in no inbox, until there is something to show.
  active_at timestamptz,
  unique (kind, subject)
);
create index on conversations (active_at, id);
create index on conversations (episode_id);
-- Inboxes, and the sales inbox, read one kind of conversation newest first.
create index on conversations (kind, active_at, id);
create index on conversations (client_id, kind);

create table participants (
  conversation_id uuid not null references conversations,
  user_id uuid not null references users,
  -- Added to the conversation, or has written in it. Someone who has only looked is no member.
  is_member boolean not null,
  read_position integer not null default 0,
  primary key (conversation_id, user_id)
);
create index on participants (user_id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations,
  -- The conversation's revision when this was added, and when it last changed.
  position integer not null,
  revision integer not null,
  sender_id uuid references users,
  -- The name of a sender who has no login.
  outside_sender text,
  type message_type not null,
  body text not null,
  -- What the message is about or answers, shown above it.
  quote text,
  media_id uuid references media,
  voice_seconds integer,
  -- Null for a message that does not travel by email.
  email_state email_state,
  -- Set on a message that repeats one from another conversation. The two are edited and deleted together.
  original_id uuid references messages,
  created_at timestamptz not null,
  edited_at timestamptz,
  deleted_at timestamptz,
  unique (conversation_id, position),
  check ((sender_id is null) <> (outside_sender is null)),
  check (deleted_at is null or (body = '' and media_id is null))
);
create index on messages (conversation_id, revision);
create index on messages (media_id) where media_id is not null;
create index on messages (original_id) where original_id is not null;

-- One row for each open socket, on whichever server process holds it.
create unlogged table live_connections (
  id uuid primary key,
  user_id uuid not null references users,
  confirmed_at timestamptz not null
);
create index on live_connections (user_id);
