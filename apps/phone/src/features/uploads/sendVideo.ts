import { VIDEO_UPLOAD } from '@studio/domain/videos/video';
import type { Api } from '../../api/api.ts';
import { ApiError, isRefusal, Unreachable } from '../../api/http.ts';
import { uploadFile } from '../../api/uploadFile.ts';
import type { Device } from '../../device/device.ts';
import type { VideoUpload } from './uploadQueue.ts';

const MAX_FAILURES = 3;
const PAUSE_AFTER_FAILURE_MS = 1500;
const PAUSE_WHILE_OFFLINE_MS = 3000;

/** Refusals that asking for the server's offset again will cure. */
const OUT_OF_STEP_CODES = ['upload_out_of_step', 'upload_in_progress', 'upload_incomplete'];

class FileMissing extends Error {}

interface Sending {
  api: Api;
  device: Device;
  upload: VideoUpload;
  report(changes: Partial<VideoUpload>): void;
  signal: AbortSignal;
}

function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Neither a lost network nor an ended sign-in is the upload's fault. */
function isWorthWaitingOut(error: unknown): boolean {
  return error instanceof Unreachable || (error instanceof ApiError && error.status === 401);
}

function isHopeless(error: unknown): boolean {
  return error instanceof FileMissing || (isRefusal(error) && !OUT_OF_STEP_CODES.includes(error.code));
}

function failureFrom(error: unknown): VideoUpload['failure'] {
  if (error instanceof FileMissing) return 'fileMissing';
  return error instanceof ApiError ? { message: error.message } : undefined;
}

async function compress({ device: { videos }, upload, report, signal }: Sending): Promise<void> {
  const onProgress = (fraction: number): void => report({ state: 'compressing', fraction });

  const file = await videos.kept(upload.folder);
  const compressed = file && (await videos.compress(file, { onProgress, signal }));
  if (compressed && !signal.aborted) await videos.keep(compressed, upload.folder);
}

async function sendTheRest(
  { api, device, upload, report, signal }: Sending,
  onChunkSent: () => void,
): Promise<void> {
  const file = await device.videos.kept(upload.folder);
  if (!file) throw new FileMissing();

  const target = { id: upload.id, purpose: VIDEO_UPLOAD, refId: upload.episodeId };
  await uploadFile(api, device.files, file, target, {
    signal,
    onProgress(bytesSent, bytesPerSecond) {
      report({ state: 'sending', fraction: bytesSent / file.size, size: file.size, bytesPerSecond });
      if (bytesPerSecond > 0) onChunkSent();
    },
  });
}

/** Goes on until the server has the video, it fails three times in a row, or it is stopped. True if it arrived. */
export async function sendVideo(sending: Sending): Promise<boolean> {
  const { upload, report, signal } = sending;

  if (!upload.isPrepared) {
    // A video that cannot be compressed is sent as it is.
    await compress(sending).catch(() => undefined);
    report({ isPrepared: true, state: 'queued', fraction: 0 });
  }

  let failures = 0;
  const forgetFailures = (): void => {
    failures = 0;
  };

  while (!signal.aborted) {
    try {
      await sendTheRest(sending, forgetFailures);
      return true;
    } catch (error) {
      if (isWorthWaitingOut(error)) {
        report({ state: 'offline' });
        await pause(PAUSE_WHILE_OFFLINE_MS);
        continue;
      }

      failures += 1;
      if (failures === MAX_FAILURES || isHopeless(error)) {
        report({ state: 'failed', failure: failureFrom(error) });
        return false;
      }
      await pause(PAUSE_AFTER_FAILURE_MS);
    }
  }
  return false;
}
