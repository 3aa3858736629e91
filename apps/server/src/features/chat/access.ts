import type { Role } from '@studio/domain/people/roles';
import {
  sql,
  type Expression,
  type Nullable,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, WriteContext } from '../../context.ts';
import { compileOnce, type Given } from '../../database/compileOnce.ts';
import type { Database, Tx } from '../../database/connect.ts';
import type { DB } from '../../database/tables.ts';
import { notFound } from '../../http/refusals.ts';

type LeftJoined = 'clients' | 'episodes' | 'participants';

/** One row for each conversation and each person, the `reader`, who may read it. */
type Readings = SelectQueryBuilder<
  Omit<DB, LeftJoined> & { [Table in LeftJoined]: Nullable<DB[Table]> } & { reader: DB['users'] },
  'conversations' | 'reader' | LeftJoined,
  object
>;

export interface Reader {
  id: string;
  role: Role;
  isMember: boolean | null;
}

export interface LockedConversation extends Selectable<DB['conversations']> {
  readers: Reader[];
}

/** `person` is an alias of `users`, in a query on `conversations`. */
export function isStaffOrItsClient(person: string): Expression<SqlBool> {
  const clientId = sql.ref(`${person}.clientId`);
  return sql`(${clientId} is null or ${clientId} = conversations.client_id)`;
}

/** Whoever may read a conversation may write in it too. */
const mayRead = sql<SqlBool>`case conversations.kind
  when 'client' then reader.role in ('client', 'operations', 'management')
  when 'sales' then reader.role in ('client', 'sales', 'management')
  when 'publisher' then reader.role in ('client', 'operations', 'management') or (
    reader.role = 'publisher' and reader.id in (
      select assigned.publisher_id from episodes as assigned
      where assigned.client_id = conversations.client_id and assigned.deleted_at is null
    )
  )
  when 'preparation' then reader.role in ('client', 'operations', 'management') or reader.id = (
    case reader.role
      when 'preparer' then episodes.preparer_id
      when 'photographer' then episodes.photographer_id
      when 'editor' then episodes.editor_id
      when 'publisher' then episodes.publisher_id
    end
  )
  when 'question' then reader.role in ('operations', 'management') or (
    participants.is_member and reader.role <> 'client'
  )
  else participants.is_member
end`;

function readings(db: Database): Readings {
  return db
    .selectFrom('conversations')
    .leftJoin('clients', 'clients.id', 'conversations.clientId')
    .leftJoin('episodes', 'episodes.id', 'conversations.episodeId')
    .innerJoin('users as reader', (join) =>
      join.on('reader.active', 'is', true).on(isStaffOrItsClient('reader')),
    )
    .leftJoin('participants', (join) =>
      join
        .onRef('participants.conversationId', '=', 'conversations.id')
        .onRef('participants.userId', '=', 'reader.id'),
    )
    .where('clients.deletedAt', 'is', null)
    .where('episodes.deletedAt', 'is', null)
    .where(mayRead);
}

export function visibleConversations(db: Database, actor: { id: string | Expression<string> }): Readings {
  return readings(db).where('reader.id', '=', actor.id);
}

export function visibleConversation(db: Database, actor: Actor, conversationId: string | null): Readings {
  return visibleConversations(db, actor).where('conversations.id', '=', conversationId);
}

export async function requireVisibleConversation(
  db: Database,
  actor: Actor,
  conversationId: string | null,
): Promise<void> {
  await visibleConversation(db, actor, conversationId)
    .select('conversations.id')
    .executeTakeFirstOrThrow(notFound);
}

const lockWithReaders = compileOnce((tx, given: Given<{ conversationId: string }>) => {
  const readers = readings(tx)
    .select(['reader.id', 'reader.role', 'participants.isMember'])
    .where('conversations.id', '=', given('conversationId'));

  return tx
    .selectFrom('conversations')
    .selectAll()
    .select(jsonArrayFrom(readers).as('readers'))
    .where('id', '=', given('conversationId'))
    .forNoKeyUpdate();
});

/** The lock puts a conversation's messages in one order, which is also the order of their commits. */
export async function lockConversation(tx: Tx, conversationId: string): Promise<LockedConversation> {
  const [conversation] = await lockWithReaders(tx, { conversationId });
  if (!conversation) throw notFound();
  return conversation;
}

export function requireReader({ readers }: LockedConversation, actor: Actor): void {
  if (!readers.some((reader) => reader.id === actor.id)) throw notFound();
}

export async function lockVisibleConversation(
  { tx, actor }: WriteContext,
  conversationId: string,
): Promise<LockedConversation> {
  const conversation = await lockConversation(tx, conversationId);
  requireReader(conversation, actor);
  return conversation;
}

export function idsOf(people: { id: string }[]): string[] {
  return people.map((person) => person.id);
}
