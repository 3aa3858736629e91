import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { refusal } from '../../http/refusals.ts';
import { image } from '../../media/images.ts';
import type { MediaPurpose } from '../../media/purpose.ts';

export const stampPurpose: MediaPurpose = {
  name: STAMP_UPLOAD,
  kind: image,

  async checkUpload({ actor }) {
    if (actor.role !== 'management') throw refusal('forbidden');
  },

  // Everyone who is signed in sees it, on receipts and contracts.
  isVisible: async () => true,
};
