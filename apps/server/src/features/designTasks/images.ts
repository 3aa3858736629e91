import { mayCall } from '@studio/domain/api/endpoint';
import { DESIGN_IMAGE_UPLOAD } from '@studio/domain/designTasks/designTask';
import { getDesignTask } from '@studio/domain/designTasks/endpoints';
import { sql } from 'kysely';
import type { WriteContext } from '../../context.ts';
import { notFound, refusal } from '../../http/refusals.ts';
import { image } from '../../media/images.ts';
import { requireOwnUpload } from '../../media/ownMedia.ts';
import type { MediaPurpose } from '../../media/purpose.ts';
import { visibleTasks } from './access.ts';

export const designImagePurpose: MediaPurpose = {
  name: DESIGN_IMAGE_UPLOAD,
  kind: image,

  // The task may not exist yet, so the caller's right to it is checked when the image is attached.
  async checkUpload({ actor }, taskId) {
    if (!mayCall(actor.role, getDesignTask)) throw refusal('forbidden');
    if (!taskId) throw notFound();
  },

  async isVisible(db, actor, media) {
    const task = await visibleTasks(db, actor)
      .leftJoin('designSteps', 'designSteps.taskId', 'designTasks.id')
      .select('designTasks.id')
      .where('designTasks.id', '=', media.refId)
      .where(sql<boolean>`${media.id} = any(design_tasks.image_ids || design_steps.image_ids)`)
      .executeTakeFirst();

    return task !== undefined;
  },
};

export async function requireOwnImages(
  context: WriteContext,
  taskId: string,
  imageIds: string[],
): Promise<void> {
  for (const imageId of imageIds) await requireOwnUpload(context, imageId, DESIGN_IMAGE_UPLOAD, taskId);
}
