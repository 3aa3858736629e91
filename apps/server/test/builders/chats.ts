import { randomUUID } from 'node:crypto';
import type { RequestOf } from '@studio/domain/api/endpoint';
import { listConversations, openConversation } from '@studio/domain/chat/endpoints';
import { listMessages, sendMessage } from '@studio/domain/chat/messageEndpoints';
import type { Company, Person } from '../startCompany.ts';

const ROWS_PER_INSERT = 5000;

export async function openChat(
  person: Person,
  kind: RequestOf<typeof openConversation>['kind'],
  subjectId: string,
) {
  return (await person.call(openConversation, { kind, subjectId })).id;
}

/** Two colleagues and their direct chat, which is empty. */
export async function addDirectChat(company: Company) {
  const huda = await company.hire('publisher', { name: 'Huda' });
  const omar = await company.hire('preparer', { name: 'Omar' });
  return { huda, omar, conversationId: await openChat(huda, 'direct', omar.id) };
}

export function say(person: Person, conversationId: string, body: string) {
  return person.call(sendMessage, { id: randomUUID(), conversationId, body });
}

/** The text of the newest messages, oldest first. */
export async function textsIn(person: Person, conversationId: string) {
  const { items } = await person.call(listMessages, { conversationId });
  return items.map((message) => message.body).reverse();
}

export async function inboxOf(person: Person, filters: RequestOf<typeof listConversations> = {}) {
  return (await person.call(listConversations, filters)).items;
}

/** Fills an empty conversation with "Message 1" to "Message `count`". */
export async function addHistory(company: Company, conversationId: string, sender: Person, count: number) {
  const createdAt = company.clock.now();
  const positions = Array.from({ length: count }, (_message, index) => index + 1);
  const common = { conversationId, senderId: sender.id, type: 'text' as const, createdAt };

  for (let start = 0; start < count; start += ROWS_PER_INSERT) {
    const rows = positions.slice(start, start + ROWS_PER_INSERT).map((position) => ({
      ...common,
      id: randomUUID(),
      position,
      revision: position,
      body: `Message ${position}`,
    }));
    await company.db.insertInto('messages').values(rows).execute();
  }

  await company.db
    .updateTable('conversations')
    .set({ revision: count, lastPosition: count, activeAt: createdAt })
    .where('id', '=', conversationId)
    .execute();
}
