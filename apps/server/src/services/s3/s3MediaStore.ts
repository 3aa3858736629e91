import { createReadStream, createWriteStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { withScratchFolder } from '../../media/scratchFolder.ts';
import { StartupProblem } from '../../startup/StartupProblem.ts';
import type { ByteRange, MediaStore } from '../MediaStore.ts';
import { ifMissing, S3Uploads } from './S3Uploads.ts';

const CONNECT_TIMEOUT_MS = 10_000;
const SILENCE_LIMIT_MS = 5 * 60_000;
const COPY_PART_BYTES = 64 * 1024 * 1024;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

function clientConfigOf({ endpoint, region, credentials }: S3Settings): S3ClientConfig {
  // Each viewer holds a socket while a file streams, so any limit would let slow ones block the rest.
  const agent = { maxSockets: Infinity };

  return {
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // These two are what servers other than Amazon's understand.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECT_TIMEOUT_MS,
      socketTimeout: SILENCE_LIMIT_MS,
      httpAgent: agent,
      httpsAgent: agent,
    },
  };
}

function rangeHeader({ start, end }: ByteRange): string {
  return `bytes=${start}-${end}`;
}

function partsOf(size: number): ByteRange[] {
  return Array.from({ length: Math.ceil(size / COPY_PART_BYTES) }, (_part, index) => ({
    start: index * COPY_PART_BYTES,
    end: Math.min((index + 1) * COPY_PART_BYTES, size) - 1,
  }));
}

/** One request copies 5 GB at most, and a video may be larger. */
async function copyWithinBucket(client: S3, Bucket: string, sourceKey: string, Key: string): Promise<void> {
  const CopySource = `${Bucket}/${sourceKey}`;
  const { ContentLength: size = 0 } = await client.headObject({ Bucket, Key: sourceKey });
  if (size <= COPY_PART_BYTES) {
    await client.copyObject({ Bucket, Key, CopySource });
    return;
  }

  const { UploadId } = await client.createMultipartUpload({ Bucket, Key });
  const Parts = await Promise.all(
    partsOf(size).map(async (range, index) => {
      const part = { PartNumber: index + 1, CopySource, CopySourceRange: rangeHeader(range) };
      const { CopyPartResult } = await client.uploadPartCopy({ Bucket, Key, UploadId, ...part });
      return { PartNumber: part.PartNumber, ETag: CopyPartResult?.ETag };
    }),
  );
  await client.completeMultipartUpload({ Bucket, Key, UploadId, MultipartUpload: { Parts } });
}

/** Uploads gather at the top of the bucket. Stored files lie under `stored/`, as they do on a disk. */
export async function openS3MediaStore(settings: S3Settings): Promise<MediaStore> {
  const { bucket: Bucket, endpoint } = settings;
  const client = new S3(clientConfigOf(settings));
  const uploads = new S3Uploads({ ...clientConfigOf(settings), bucket: Bucket });
  const stored = (key: string): string => `stored/${key}`;

  await client.listObjectsV2({ Bucket, MaxKeys: 1 }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupProblem(
      `Cannot use the bucket ${Bucket} at ${endpoint} (${error.code ?? error.name}): create it, or correct the S3 settings.`,
    );
  });

  async function readObject(Key: string, range?: ByteRange): Promise<Readable> {
    const { Body } = await client.getObject({ Bucket, Key, Range: range && rangeHeader(range) });
    if (!(Body instanceof Readable)) throw new Error('S3 sent no body.');
    return Body;
  }

  function withDownload<Result>(objectKey: string, work: (file: string) => Promise<Result>): Promise<Result> {
    return withScratchFolder(async (folder) => {
      const file = path.join(folder, path.basename(objectKey));
      await pipeline(await readObject(objectKey), createWriteStream(file));
      return work(file);
    });
  }

  async function put(key: string, file: string): Promise<void> {
    await new Upload({ client, params: { Bucket, Key: stored(key), Body: createReadStream(file) } }).done();
  }

  return {
    uploads,
    put,

    // A bucket does not say how much room it has.
    hasRoomFor: async () => true,

    async withUpload(uploadId, work) {
      await uploads.joinParts(uploadId);
      return withDownload(uploadId, work);
    },

    keepUpload: (uploadId, key) => copyWithinBucket(client, Bucket, uploadId, stored(key)),

    withOutputFolder: (mediaId, work) =>
      withScratchFolder(async (folder) => {
        const result = await work(folder);
        for (const name of await readdir(folder)) await put(`${mediaId}/${name}`, path.join(folder, name));
        return result;
      }),

    withFile: (key, work) => withDownload(stored(key), work),

    sizeOf: (key) =>
      client.headObject({ Bucket, Key: stored(key) }).then((object) => object.ContentLength, ifMissing),

    read: (key, range) => readObject(stored(key), range),

    async removeAll(mediaId) {
      const { Contents = [] } = await client.listObjectsV2({ Bucket, Prefix: stored(`${mediaId}/`) });
      for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
    },
  };
}
