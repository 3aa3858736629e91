create type video_state as enum ('processing', 'failed', 'draft', 'released', 'approved', 'final');

create table videos (
  id uuid primary key references media,
  episode_id uuid not null references episodes,
  -- Whoever uploaded it.
  editor_id uuid not null references users,
  version integer not null,
  state video_state not null default 'processing',
  state_changed_at timestamptz not null,
  uploaded_at timestamptz not null,
  -- These three are 0 until it can be played.
  seconds double precision not null default 0,
  width integer not null default 0,
  height integer not null default 0,
  has_every_rendition boolean not null default false,
  -- Which of its files is the MP4 to download, once there is one.
  download_file text,
  ready_message text not null default '',
  released_at timestamptz,
  withdrawn_at timestamptz,
  files_cleared_at timestamptz,
  unique (episode_id, version),
  check ((released_at is not null) = (state in ('released', 'approved', 'final')))
);
create index on videos (uploaded_at) include (editor_id, episode_id) where withdrawn_at is null;
