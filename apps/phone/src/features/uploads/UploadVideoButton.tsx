import { useMutation } from '@tanstack/react-query';
import Folder from 'lucide-react-native/icons/folder';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useDevice } from '../../device/device.ts';
import type { VideoOrigin } from '../../device/videos.ts';
import { AlertText, Button, Sheet, SheetButton, Text } from '../../ui/index.ts';
import { useText } from './text.ts';
import { UploadProgress } from './UploadProgress.tsx';
import { useUploadQueue, useVideoUploads } from './uploadQueue.ts';

const ORIGINS = [
  { origin: 'gallery', icon: Images },
  { origin: 'files', icon: Folder },
] as const;

interface UploadProps {
  episode: { episodeId: string; title: string };
  label: string;
  look: 'primary' | 'secondary';
}

function OriginSheet({ episode, label, onClose }: UploadProps & { onClose(): void }): ReactElement {
  const t = useText();
  const { videos } = useDevice();
  const queue = useUploadQueue();

  const picking = useMutation({
    async mutationFn(origin: VideoOrigin) {
      const file = await videos.pick(origin);
      if (file) await queue.add(episode, file);
    },
  });

  return (
    <Sheet title={label} onClose={onClose}>
      <Text variant="secondary" color="muted">
        {t('hint')}
      </Text>
      {ORIGINS.map(({ origin, icon }) => (
        <Button
          key={origin}
          look="secondary"
          icon={icon}
          label={t(origin)}
          isBusy={picking.isPending && picking.variables === origin}
          onPress={() => picking.mutate(origin)}
        />
      ))}
      {picking.isError && <AlertText>{t('cannotKeep')}</AlertText>}
    </Sheet>
  );
}

/** While the episode has a video on its way, that upload's progress takes the button's place. */
export function UploadVideoButton(props: UploadProps): ReactElement {
  const upload = useVideoUploads().find(({ episodeId }) => episodeId === props.episode.episodeId);
  if (upload) return <UploadProgress upload={upload} />;

  return (
    <SheetButton
      icon={Upload}
      label={props.label}
      look={props.look}
      renderSheet={(close) => <OriginSheet {...props} onClose={close} />}
    />
  );
}
