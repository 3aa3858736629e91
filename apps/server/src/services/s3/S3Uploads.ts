import { S3ServiceException } from '@aws-sdk/client-s3';
import { S3Store, type MetadataValue, type Options } from '@tus/s3-store';
import { ERRORS, type KvStore, Upload } from '@tus/server';

/** Above the phone's largest chunk, so that a chunk makes one part, and parts cannot arrive out of order. */
const PART_BYTES = 32 * 1024 * 1024;

/** Another process may have removed an upload and begun it again. */
const NO_CACHE: KvStore<MetadataValue> = {
  get: async () => undefined,
  set: async () => undefined,
  delete: async () => undefined,
};

/** For a `.catch`: gives undefined when S3 has no such thing. */
export function ifMissing(error: unknown): undefined {
  if (error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404) return undefined;
  throw error;
}

/** Tus's store for S3, made safe for processes that share a bucket and may be killed. */
export class S3Uploads extends S3Store {
  constructor(s3ClientConfig: Options['s3ClientConfig']) {
    super({ s3ClientConfig, partSize: PART_BYTES, cache: NO_CACHE });
  }

  async #requireMetadata(id: string): Promise<MetadataValue> {
    const metadata = await this.getMetadata(id).catch(ifMissing);
    if (!metadata) throw ERRORS.FILE_NOT_FOUND;
    return metadata;
  }

  async #isJoined(id: string): Promise<boolean> {
    return (await this.client.headObject({ Bucket: this.bucket, Key: id }).catch(ifMissing)) !== undefined;
  }

  override async getUpload(id: string): Promise<Upload> {
    // Tus takes an outage for a missing upload, which would send the phone back to its first byte.
    const { file } = await this.#requireMetadata(id);

    // Tus knows a joined upload by an error when it lists the parts, but SeaweedFS gives an empty list.
    if (await this.#isJoined(id)) return new Upload({ ...file, offset: Number(file.size) });
    return super.getUpload(id);
  }

  /** Tus removes only an upload whose parts have not been joined. */
  override async remove(id: string): Promise<void> {
    const { client, bucket: Bucket } = this;
    const { 'upload-id': UploadId } = await this.#requireMetadata(id);

    // The record goes before the parts, since a record without parts reads as a whole upload.
    for (const Key of [this.partKey(id, true), this.infoKey(id), id])
      await client.deleteObject({ Bucket, Key });
    await client.abortMultipartUpload({ Bucket, Key: id, UploadId }).catch(ifMissing);
  }

  /** Tus joins the parts after the last one, unless its process is killed just then. */
  async joinParts(id: string): Promise<void> {
    if (await this.#isJoined(id)) return;
    await this.finishMultipartUpload(await this.#requireMetadata(id), await this.retrieveParts(id));
  }
}
