create table company (
  is_only_row boolean primary key default true check (is_only_row),
  name text,
  stamp_id uuid references media,
  director_id uuid references users,
  time_zone text not null default 'Asia/Baghdad',
  weekdays_off integer[] not null default '{5}',
  stage_days jsonb not null
    default '{"prep": 2, "filming": 2, "editing": 3, "publishing": 1, "promotion": 7, "results": 2}'
);
insert into company default values;

create table holidays (
  day date primary key,
  name text not null
);
