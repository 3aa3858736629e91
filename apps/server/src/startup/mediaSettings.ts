import { z } from 'zod';
import { openDiskMediaStore } from '../services/diskMediaStore.ts';
import type { MediaStore } from '../services/MediaStore.ts';
import { StartupProblem } from './StartupProblem.ts';

export const mediaSettings = z.object({
  MEDIA_DIR: z.string({ error: 'the folder that keeps uploaded files' }).min(1).optional(),
  S3_URL: z.url({ protocol: /^https?$/, error: "the S3 server's address" }).optional(),
  S3_REGION: z.string({ error: "the bucket's region" }).min(1).default('us-east-1'),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export async function mediaStoreFrom(settings: z.infer<typeof mediaSettings>): Promise<MediaStore> {
  const {
    MEDIA_DIR: folder,
    S3_URL: endpoint,
    S3_REGION: region,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (folder && !endpoint && !bucket) return openDiskMediaStore(folder);

  if (folder || !endpoint || !bucket || !accessKeyId || !secretAccessKey) {
    throw new StartupProblem(
      'Set either MEDIA_DIR, or all of S3_URL, S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }

  // Loaded only here, so that a server with a disk spends no memory on the S3 libraries.
  const { openS3MediaStore } = await import('../services/s3/s3MediaStore.ts');
  return openS3MediaStore({ endpoint, region, bucket, credentials: { accessKeyId, secretAccessKey } });
}
