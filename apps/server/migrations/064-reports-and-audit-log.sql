-- The stage's deadline when the event happened, by which a report tells whether it ended late.
alter table stage_events add deadline timestamptz;
create index on stage_events (at);
create index on stage_events (at) where stage = 'publishing' and kind = 'finished';

create index on leads (created_at);
create index on contracts (signed_at);

create index on audit_log (at, id);
create index on audit_log (actor_id, at, id);
create index on audit_log (action, at, id);
