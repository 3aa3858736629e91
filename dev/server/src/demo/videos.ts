import { randomUUID } from 'node:crypto';
import type { Actor, WriteContext } from '@studio/server/context';
import { requestEdit } from '@studio/server/features/videos/editRequests/requestEdit';
import { approveVideo, finishEditing } from '@studio/server/features/videos/endEditing';
import { sendReadyMessage } from '@studio/server/features/videos/releaseVideo';
import type { Demo } from './demo.ts';

const NOTES = [
  { atSeconds: 4.5, text: 'Please hold this shot a little longer.' },
  { atSeconds: 13, text: 'الشعار صغير هنا، نريده أوضح' },
];

/** One episode on its editor's desk. */
export interface Desk {
  editor: Actor;
  /** The client where they have a login, and operations where they do not. */
  reviewer: Actor;
  uploadCut(context: WriteContext, episodeId: string): Promise<string>;
}

export type ReviewProgress = 'draft' | 'edits requested' | 'second cut sent';

export async function editAndDeliver(
  as: (actor: Actor, hour: number) => WriteContext,
  { editor, reviewer, uploadCut }: Desk,
  episodeId: string,
): Promise<void> {
  const videoId = await uploadCut(as(editor, 12), episodeId);
  await sendReadyMessage(as(editor, 13), { videoId, message: 'The final cut, with captions and music.' });

  if (reviewer.clientId) await approveVideo(as(reviewer, 16), { videoId });
  else await finishEditing(as(editor, 16), { episodeId, note: '' });
}

export async function beginReview(
  demo: Demo,
  { editor, reviewer, uploadCut }: Desk,
  episodeId: string,
  progress: ReviewProgress,
): Promise<void> {
  const yesterday = (actor: Actor, hour: number): WriteContext => demo.as(actor, demo.at(-1, hour));

  const videoId = await uploadCut(yesterday(editor, 15), episodeId);
  if (progress === 'draft') return;

  await sendReadyMessage(yesterday(editor, 16), { videoId, message: 'Here is the first cut.' });
  for (const note of NOTES) {
    await requestEdit(yesterday(reviewer, 18), {
      id: randomUUID(),
      videoId,
      imageIds: [],
      voice: null,
      ...note,
    });
  }
  if (progress === 'edits requested') return;

  await sendReadyMessage(demo.as(editor), {
    videoId: await uploadCut(demo.as(editor), episodeId),
    message: 'The shot is longer and the logo is larger.',
  });
}
