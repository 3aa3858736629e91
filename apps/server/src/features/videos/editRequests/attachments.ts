import { mayCall } from '@studio/domain/api/endpoint';
import { EDIT_IMAGE_UPLOAD, EDIT_VOICE_UPLOAD, requestEdit } from '@studio/domain/videos/editRequests';
import type { WriteContext } from '../../../context.ts';
import { notFound, refusal } from '../../../http/refusals.ts';
import { image } from '../../../media/images.ts';
import type { MediaPurpose } from '../../../media/purpose.ts';
import { voice } from '../../../media/voice.ts';
import { visibleEditRequests } from './access.ts';
import { lockVersionOpenToEdits } from './requestEdit.ts';

async function checkUpload(context: WriteContext, videoId: string | null): Promise<void> {
  if (!mayCall(context.actor.role, requestEdit)) throw refusal('forbidden');
  if (!videoId) throw notFound();

  await lockVersionOpenToEdits(context, videoId);
}

export const editImagePurpose: MediaPurpose = {
  name: EDIT_IMAGE_UPLOAD,
  kind: image,
  checkUpload,

  async isVisible(db, actor, media) {
    const request = await visibleEditRequests(db, actor)
      .innerJoin('editRequestImages', 'editRequestImages.requestId', 'editRequests.id')
      .select('editRequests.id')
      .where('imageId', '=', media.id)
      .executeTakeFirst();
    return request !== undefined;
  },
};

export const editVoicePurpose: MediaPurpose = {
  name: EDIT_VOICE_UPLOAD,
  kind: voice,
  checkUpload,

  async isVisible(db, actor, media) {
    const request = await visibleEditRequests(db, actor)
      .select('editRequests.id')
      .where('voiceId', '=', media.id)
      .executeTakeFirst();
    return request !== undefined;
  },
};
