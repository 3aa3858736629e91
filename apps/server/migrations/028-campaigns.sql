create type campaign_platform as enum ('instagram', 'tiktok', 'facebook', 'youtube', 'other');

create table campaigns (
  id uuid primary key,
  name text not null,
  search_text text not null,
  platform campaign_platform not null,
  starts_on date not null,
  ends_on date not null check (ends_on >= starts_on),
  currency currency not null,
  budget bigint not null check (budget > 0),
  spend bigint not null check (spend >= 0),
  deleted_at timestamptz
);
create index on campaigns (ends_on, id);

alter table leads add campaign_id uuid references campaigns;
create index on leads (campaign_id, created_at, id);
