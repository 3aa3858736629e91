create type social_platform as enum ('instagram', 'tiktok', 'facebook', 'youtube');

create table platform_accounts (
  id uuid primary key,
  client_id uuid not null references clients,
  platform social_platform not null,
  handle text not null,
  -- Encrypted with a key that is not in the database.
  sealed_password bytea
);
create unique index platform_account_listed on platform_accounts (client_id, platform, lower(handle));
