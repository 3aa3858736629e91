import { randomUUID } from 'node:crypto';
import { STAMP_UPLOAD } from '@studio/domain/company/endpoints';
import { createUploadRequest, uploadChunkRequest, uploadOffsetRequest } from '@studio/domain/media/tus';
import type { Company } from '../startCompany.ts';

const TEN_BYTES = Buffer.alloc(10);

/** An upload of 100 bytes, none of which has been sent. `sendAt` sends ten. */
export async function beginUpload(company: Company) {
  const manager = await company.hire('management');
  const id = randomUUID();

  const creation = await manager.send(createUploadRequest({ id, purpose: STAMP_UPLOAD }, 100));
  return {
    id,
    creation,
    sendAt: (offset: number) => manager.send(uploadChunkRequest(id, offset, TEN_BYTES)),
    offset: async () => (await manager.send(uploadOffsetRequest(id))).headers.get('upload-offset'),
  };
}
