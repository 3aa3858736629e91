create table protocol_tasks (
  id uuid primary key,
  title text not null,
  assignee_id uuid not null references users,
  due_at timestamptz not null,
  -- The deadline that people were last told had passed.
  overdue_told_for timestamptz,
  -- Set for as long as every step is ticked.
  completed_at timestamptz,
  deleted_at timestamptz
);
create index on protocol_tasks (due_at, id);
create index on protocol_tasks (due_at, id) where completed_at is null;
create index on protocol_tasks (assignee_id, due_at, id);

create table protocol_steps (
  task_id uuid not null references protocol_tasks,
  id uuid not null,
  position integer not null,
  text text not null,
  done_at timestamptz,
  primary key (task_id, id)
);
