import { VOICE_FILE } from '@studio/domain/attachments/voice';
import type { MediaLink } from '@studio/domain/media/endpoints';
import { formatMoment } from '@studio/domain/videos/moment';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useApi } from '../../api/api.ts';
import type { LocalFile } from '../../device/files.ts';
import { IconButton, Inline, ProgressBar, Stack, Text } from '../../ui/index.ts';
import { useText } from './text.ts';
import { useVoicePlayback } from './useVoicePlayback.ts';

interface VoicePlayerProps {
  /** On the server, or still on the phone. */
  source: MediaLink | LocalFile;
  /** Shown before the recording has been opened. */
  seconds?: number;
}

export function VoicePlayer({ source, seconds = 0 }: VoicePlayerProps): ReactElement {
  const t = useText();
  const api = useApi();
  const uri = 'uri' in source ? source.uri : api.mediaUrl(source, VOICE_FILE);
  const { position, duration, isPlaying, toggle } = useVoicePlayback(uri);
  const shownSeconds = position || seconds;

  return (
    <Inline>
      <IconButton
        icon={isPlaying ? Pause : Play}
        color="accent"
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={toggle}
      />
      <Stack grow>
        <ProgressBar label={t('voiceMessage')} fraction={duration > 0 ? position / duration : 0} />
      </Stack>
      {shownSeconds > 0 && (
        <Text variant="secondary" color="muted">
          {formatMoment(shownSeconds)}
        </Text>
      )}
    </Inline>
  );
}
