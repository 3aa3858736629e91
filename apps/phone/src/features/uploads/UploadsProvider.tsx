import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useApi } from '../../api/api.ts';
import { useDevice } from '../../device/device.ts';
import { useToast } from '../../ui/index.ts';
import { ScreenBanner } from '../../ui/ScreenBanner.ts';
import { sendVideo } from './sendVideo.ts';
import { useText } from './text.ts';
import {
  createUploadQueue,
  currentUpload,
  UploadQueueContext,
  useUploadQueue,
  useVideoUploads,
  type VideoUpload,
} from './uploadQueue.ts';
import { UploadStrip } from './UploadStrip.tsx';

const BANNER = <UploadStrip />;

/** A locked phone suspends the app, and no next chunk would start. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Sender(): ReactElement | null {
  const t = useText();
  const toast = useToast();
  const api = useApi();
  const device = useDevice();
  const queue = useUploadQueue();
  const upload = currentUpload(useVideoUploads());

  const send = useEffectEvent(async (signal: AbortSignal) => {
    if (!upload) return;

    const report = (changes: Partial<VideoUpload>): void => {
      if (!signal.aborted) queue.change(upload.id, changes);
    };
    const hasArrived = await sendVideo({ api, device, upload, report, signal });
    if (!hasArrived || signal.aborted) return;

    toast(t('uploaded', { title: upload.title }));
    await queue.remove(upload);
  });

  useEffect(() => {
    const attempt = new AbortController();

    void send(attempt.signal);
    return () => attempt.abort();
  }, [upload?.id]);

  return upload && upload.state !== 'offline' ? <KeepAwake /> : null;
}

/** Sends the account's videos for as long as it is the active one, whichever screen is open. */
export function UploadsProvider({ children }: { children: ReactNode }): ReactElement {
  const api = useApi();
  const device = useDevice();
  const account = useAccount();
  const [queue] = useState(() => createUploadQueue(api, device, account.id));

  return (
    <UploadQueueContext value={queue}>
      <Sender />
      <ScreenBanner value={BANNER}>{children}</ScreenBanner>
    </UploadQueueContext>
  );
}
