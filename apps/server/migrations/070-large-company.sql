-- Inboxes, and the sales inbox, read one kind of conversation newest first.
create index on conversations (kind, active_at, id);

-- The clients whom a publisher works for.
create index on episodes (publisher_id, client_id) where deleted_at is null;

-- Each editor's queue.
create index on episodes (editor_id, due_at) where stage = 'editing' and deleted_at is null;

-- A contract's balance is read from this index alone.
create index on credits (contract_id, purpose) include (credited) where deleted_at is null;
create index on contracts (ends_on, client_id) where voided_at is null;

create index on design_tasks (due_at, id);

-- These find a few rows among many. A query uses one only if its condition is in its text, and not a parameter.
create index on appointments (starts_at, id) where status in ('booked', 'custom_requested');
create index on clients (id) where deleted_at is not null;
create index on credits (position) where deleted_at is not null;
create index on episodes (id) where deleted_at is not null;
create index on design_tasks (due_at, id) where status in ('todo', 'returned');
create index on users (search_text, id) where role <> 'client';

drop index conversations_client_id_idx;
create index on conversations (client_id, kind);

-- The roll looks up each person's attendance and leave day by day.
drop index attendance_day_idx;
create index on attendance (day, user_id);
create index on requests (user_id, last_day, first_day) where kind = 'leave';
create index on attendance (day) where checked_out_at > shift_ends_at and overtime_minutes is null;
