import { MAX_VOICE_SECONDS } from '@studio/domain/attachments/voice';
import { formatMoment } from '@studio/domain/videos/moment';
import { useKeepAwake } from 'expo-keep-awake';
import Mic from 'lucide-react-native/icons/mic';
import Cross from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { RecordedVoice, Recording } from '../../device/audio.ts';
import { useDevice } from '../../device/device.ts';
import { Button, Icon, IconButton, Inline, Text, useToast } from '../../ui/index.ts';
import { useText } from './text.ts';

const TICK_MS = 250;

interface VoiceRecorderProps {
  /** On the button that ends the recording and keeps it. */
  finishLabel: string;
  onRecorded(voice: RecordedVoice): void;
  onCancel(): void;
}

/** Nobody wants this recording, so it does not matter if it was too short to stop cleanly. */
function discard(recording: Recording | undefined): void {
  recording?.stop().catch(() => undefined);
}

/** Records for as long as it shows. Show it only once `usePermission('microphone')` has said yes. */
export function VoiceRecorder({ finishLabel, onRecorded, onCancel }: VoiceRecorderProps): ReactElement {
  const t = useText();
  const toast = useToast();
  const { audio } = useDevice();
  const recording = useRef<Recording>(undefined);
  const [seconds, setSeconds] = useState(0);
  useKeepAwake();

  function fail(): void {
    toast(t('recordingFailed'));
    onCancel();
  }

  function finish(): void {
    recording.current?.stop().then(onRecorded, fail);
    recording.current = undefined;
  }

  const onStartFailed = useEffectEvent(fail);
  const onTick = useEffectEvent(() => {
    const soFar = recording.current?.secondsSoFar() ?? seconds;
    setSeconds(soFar);
    if (soFar >= MAX_VOICE_SECONDS) finish();
  });

  useEffect(() => {
    const timer = setInterval(() => onTick(), TICK_MS);
    const starting = audio.record().then(
      (started) => {
        recording.current = started;
      },
      () => onStartFailed(),
    );

    return () => {
      clearInterval(timer);
      void starting.then(() => discard(recording.current));
    };
  }, [audio]);

  return (
    <Inline>
      <IconButton icon={Cross} label={t('cancelRecording')} onPress={onCancel} />
      <Inline grow>
        <Icon icon={Mic} color="danger" />
        <Text weight="semibold">{formatMoment(seconds)}</Text>
        <Text color="muted" lines={1}>
          {t('recording')}
        </Text>
      </Inline>
      <Button label={finishLabel} onPress={finish} />
    </Inline>
  );
}
