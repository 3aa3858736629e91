import { randomUUID } from 'node:crypto';
import { RELEASED_STATES, VIDEO_UPLOAD } from '@studio/domain/videos/video';
import type { Insertable } from 'kysely';
import type { DB } from '../../src/database/tables.ts';
import type { Company, Person } from '../startCompany.ts';

/** The record of an episode's next version, 30 seconds long and released. It has no files. */
export async function addVideo(
  { db, clock }: Company,
  { episodeId, editor }: { episodeId: string; editor: Person },
  { state = 'released', ...columns }: Partial<Insertable<DB['videos']>> = {},
) {
  const id = randomUUID();
  const now = clock.now();
  const earlier = await db.selectFrom('videos').select('id').where('episodeId', '=', episodeId).execute();

  await db
    .insertInto('media')
    .values({
      id,
      ownerId: editor.id,
      purpose: VIDEO_UPLOAD,
      refId: episodeId,
      size: 1,
      createdAt: now,
      storedAt: now,
    })
    .execute();
  await db
    .insertInto('videos')
    .values({
      id,
      episodeId,
      state,
      editorId: editor.id,
      version: earlier.length + 1,
      uploadedAt: now,
      stateChangedAt: now,
      releasedAt: RELEASED_STATES.includes(state) ? now : null,
      seconds: 30,
      width: 1080,
      height: 1920,
      hasEveryRendition: true,
      downloadFile: 'download.mp4',
      ...columns,
    })
    .execute();

  return { videoId: id };
}
