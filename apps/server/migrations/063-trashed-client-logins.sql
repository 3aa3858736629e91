-- The logins that were deactivated because their client was deleted, and that restoring it brings back.
create table trashed_client_logins (
  user_id uuid not null references users,
  client_id uuid not null references clients,
  primary key (client_id, user_id)
);
