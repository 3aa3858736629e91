import { finishUpload } from '@studio/domain/media/endpoints';
import {
  createUploadRequest,
  uploadChunkRequest,
  uploadOffsetRequest,
  type UploadTarget,
} from '@studio/domain/media/tus';
import { chunkBytesFor } from '@studio/domain/uploads/sending';
import { randomUUID } from 'expo-crypto';
import { useDevice } from '../device/device.ts';
import type { Files, LocalFile } from '../device/files.ts';
import { useApi, type Api } from './api.ts';
import { ApiError } from './http.ts';

const SLOW_STEP_TIMEOUT_MS = 3 * 60_000;

interface UploadOptions {
  /** The speed is 0 until this attempt's first chunk has arrived. */
  onProgress?(bytesSent: number, bytesPerSecond: number): void;
  signal?: AbortSignal;
}

/** Only the server knows how much has arrived: it may have kept part of a chunk whose reply was lost. */
async function resumeOrBegin(api: Api, target: UploadTarget, size: number): Promise<number> {
  const { status, headers } = await api.send(uploadOffsetRequest(target.id));
  if (status === 200) return Number(headers.get('upload-offset'));

  try {
    await api.send(createUploadRequest(target, size));
    return 0;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'already_uploaded') return size;
    throw error;
  }
}

/** Sends a file with tus, a chunk at a time. Called again with the same target, it goes on where it stopped. */
export async function uploadFile(
  api: Api,
  files: Files,
  file: LocalFile,
  target: UploadTarget,
  { onProgress, signal }: UploadOptions = {},
): Promise<void> {
  const patiently = { timeoutMs: SLOW_STEP_TIMEOUT_MS, signal };
  let offset = await resumeOrBegin(api, target, file.size);
  let bytesPerSecond = 0;
  onProgress?.(offset, bytesPerSecond);

  while (offset < file.size) {
    const startedAt = performance.now();
    const length = Math.min(chunkBytesFor(file.size, bytesPerSecond), file.size - offset);

    const chunk = await files.readChunk(file.uri, offset, length);
    if (chunk.length === 0) throw new Error('The file is shorter than it was when the upload began.');

    const { headers } = await api.send(uploadChunkRequest(target.id, offset, chunk), patiently);
    offset = Number(headers.get('upload-offset'));
    bytesPerSecond = (chunk.length * 1000) / Math.max(1, performance.now() - startedAt);
    onProgress?.(offset, bytesPerSecond);
  }

  await api.call(finishUpload, { mediaId: target.id }, patiently);
}

/** For a small file that the person waits for. The function gives the new media's id. */
export function useUpload(purpose: string, refId?: string): (file: LocalFile) => Promise<string> {
  const api = useApi();
  const { files } = useDevice();

  return async (file) => {
    const id = randomUUID();
    await uploadFile(api, files, file, { id, purpose, refId });
    return id;
  };
}
