create type appointment_status as enum (
  'booked', 'custom_requested', 'confirmed', 'postpone_requested', 'cancelled'
);

create table booking_settings (
  is_only_row boolean primary key default true check (is_only_row),
  slot_minutes integer not null default 120,
  slot_times text[] not null default '{09:00,11:00,13:00,15:00}',
  notice_hours integer not null default 24,
  studio_lat double precision,
  studio_lng double precision,
  check ((studio_lat is null) = (studio_lng is null))
);
insert into booking_settings default values;

create table appointments (
  id uuid primary key,
  client_id uuid not null references clients,
  status appointment_status not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  note text not null,
  -- Why it is being postponed, why that was rejected, or why it was cancelled.
  reason text not null default '',
  requested_start timestamptz,
  -- Set from the first confirmation on.
  photographer_id uuid references users,
  -- These three are null for a shoot at the studio.
  place_name text,
  lat double precision,
  lng double precision,
  -- The start that people were last reminded of.
  reminded_for timestamptz,
  created_at timestamptz not null,
  check (ends_at > starts_at),
  check ((status = 'postpone_requested') = (requested_start is not null)),
  check (status <> 'confirmed' or photographer_id is not null),
  check (num_nulls(place_name, lat, lng) in (0, 3)),
  constraint slot_taken exclude using gist (tstzrange(starts_at, ends_at) with &&)
    where (status in ('booked', 'confirmed', 'postpone_requested'))
);
create index on appointments (starts_at, id);
create index on appointments (ends_at);
create index on appointments (status, starts_at);
create index on appointments (client_id, starts_at);
create index on appointments (photographer_id, starts_at);
create index on appointments (starts_at, id) where status in ('booked', 'custom_requested');

create table appointment_episodes (
  episode_id uuid primary key references episodes,
  appointment_id uuid not null references appointments
);
create index on appointment_episodes (appointment_id);
