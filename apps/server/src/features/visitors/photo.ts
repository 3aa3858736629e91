import { mayCall } from '@studio/domain/api/endpoint';
import { listVisitors, logVisitor, VISITOR_PHOTO_UPLOAD } from '@studio/domain/visitors/endpoints';
import { refusal } from '../../http/refusals.ts';
import { image } from '../../media/images.ts';
import type { MediaPurpose } from '../../media/purpose.ts';

export const visitorPhotoPurpose: MediaPurpose = {
  name: VISITOR_PHOTO_UPLOAD,
  kind: image,

  async checkUpload({ actor }) {
    if (!mayCall(actor.role, logVisitor)) throw refusal('forbidden');
  },

  async isVisible(db, actor, media) {
    const visitor = await db
      .selectFrom('visitors')
      .select('id')
      .where('photoId', '=', media.id)
      .executeTakeFirst();
    return mayCall(actor.role, listVisitors) && visitor !== undefined;
  },
};
