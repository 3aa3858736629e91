import { randomUUID } from 'node:crypto';
import type { Seat } from '@studio/domain/episodes/stages';
import { foldForSearch } from '@studio/domain/language/search';
import { addTime } from '@studio/domain/time/calendar';
import type { Insertable } from 'kysely';
import type { DB } from '../../src/database/tables.ts';
import type { Company, Person } from '../startCompany.ts';
import { addClient, type TestClient } from './clients.ts';

type Details = Partial<Insertable<DB['episodes']> & Record<Seat, Person> & { client: TestClient }>;

/** An episode that is due tomorrow. Whoever is not given, of its client and its team, is added too. */
export async function addEpisode(company: Company, details: Details = {}) {
  const {
    client = await addClient(company),
    preparer = await company.hire('preparer'),
    photographer = await company.hire('photographer'),
    editor = await company.hire('editor'),
    publisher = await company.hire('publisher'),
    title = 'The winter menu',
    ...columns
  } = details;
  const now = company.clock.now();

  const { id, dueAt } = await company.db
    .insertInto('episodes')
    .values({
      batchId: randomUUID(),
      clientId: client.id,
      title,
      searchText: foldForSearch(title),
      dueAt: addTime(now, { days: 1 }),
      preparerId: preparer.id,
      photographerId: photographer.id,
      editorId: editor.id,
      publisherId: publisher.id,
      createdAt: now,
      ...columns,
    })
    .returning(['id', 'dueAt'])
    .executeTakeFirstOrThrow();

  return { episodeId: id, title, dueAt, client, preparer, photographer, editor, publisher };
}
