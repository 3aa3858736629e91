import { id } from '@studio/domain/api/fields';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { useApi } from '../../api/api.ts';
import { uploadFile } from '../../api/uploadFile.ts';
import { useDevice } from '../../device/device.ts';
import type { LocalFile } from '../../device/files.ts';

/** A file in a form. Its id is made when it is attached, so that a second try resumes its upload. */
export const attachment = z.object({ id, file: z.object({ uri: z.string(), size: z.number() }) });

export type Attachment = z.infer<typeof attachment>;

export function attach(file: LocalFile): Attachment {
  return { id: randomUUID(), file };
}

/** Once it is sent, an attachment's id is its media's id. */
export function useSendAttachments(
  purpose: string,
  refId?: string,
): (attachments: Attachment[]) => Promise<void> {
  const api = useApi();
  const { files } = useDevice();

  return async (attachments) => {
    for (const each of attachments) await uploadFile(api, files, each.file, { id: each.id, purpose, refId });
  };
}
