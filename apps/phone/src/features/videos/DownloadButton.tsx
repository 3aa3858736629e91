import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Cross from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../device/device.ts';
import { OpenSettingsButton } from '../../permissions/OpenSettingsButton.tsx';
import { AlertText, Button, IconButton, Inline, ProgressBar, Stack, Text, useToast } from '../../ui/index.ts';
import { useText } from './text.ts';

/** The download goes on, and reports how it ended, after the person has left the screen. */
export function DownloadButton({ url, fileName }: { url: string; fileName: string }): ReactElement {
  const t = useText();
  const toast = useToast();
  const { videos } = useDevice();
  const [fraction, setFraction] = useState(0);

  const download = useMutation({
    mutationFn: ({ signal }: AbortController) =>
      videos.saveToGallery(url, fileName, { onProgress: setFraction, signal }),
    onMutate: () => setFraction(0),
    onSuccess(outcome) {
      if (outcome === 'saved') toast(t('savedToGallery'));
    },
    onError(_error, { signal }) {
      if (!signal.aborted) toast(t('downloadFailed'));
    },
  });

  if (download.isPending) {
    return (
      <Inline>
        <Stack gap="xs" grow>
          <Text variant="secondary" weight="medium" color="accent">
            {t('downloading', { percent: `${Math.floor(fraction * 100)}%` })}
          </Text>
          <ProgressBar label={t('download')} fraction={fraction} />
        </Stack>
        <IconButton icon={Cross} label={t('cancelDownload')} onPress={() => download.variables.abort()} />
      </Inline>
    );
  }

  return (
    <>
      <Button
        look="secondary"
        icon={Download}
        label={t('download')}
        onPress={() => download.mutate(new AbortController())}
      />
      {download.data === 'denied' && (
        <>
          <AlertText>{t('galleryDenied')}</AlertText>
          <OpenSettingsButton />
        </>
      )}
    </>
  );
}
