import type { MediaLink } from '@studio/domain/media/endpoints';
import { PLAYABLE_STATES, RELEASED_STATES, VIDEO_VIEWERS } from '@studio/domain/videos/video';
import { sql, type RawBuilder } from 'kysely';
import type { Actor, RequestContext } from '../../context.ts';
import { linkToMedia } from '../../media/links.ts';

/** For a query on `episodes`: the newest version that this person can play, found in one index probe. */
export function posterIdFor(actor: Actor): RawBuilder<string | null> {
  if (!VIDEO_VIEWERS.includes(actor.role)) return sql`null`;

  return sql`(
    select videos.id from videos
    where videos.episode_id = episodes.id and videos.withdrawn_at is null
      and videos.state = any(${actor.clientId ? RELEASED_STATES : PLAYABLE_STATES})
    order by videos.version desc limit 1
  )`;
}

export function posterOf(
  context: RequestContext,
  { posterId }: { posterId: string | null },
): MediaLink | null {
  return posterId ? linkToMedia(context, posterId) : null;
}
