import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { create } from 'zustand';
import type { Playback } from '../../device/audio.ts';
import { useDevice } from '../../device/device.ts';
import { useToast } from '../../ui/index.ts';
import { useText } from './text.ts';

const AT_REST = { position: 0, duration: 0, isPlaying: false };

/** The phone has one speaker, so starting one recording ends the one before. */
const useSpeaker = create<{ turn?: { playerId: string; uri: string } }>(() => ({}));

function freeSpeaker(): void {
  useSpeaker.setState({ turn: undefined });
}

/** Opens the file only once it is played, so a long list of recordings costs nothing. */
export function useVoicePlayback(uri: string): typeof AT_REST & { toggle(): void } {
  const t = useText();
  const toast = useToast();
  const { audio } = useDevice();
  const playerId = useId();
  const turn = useSpeaker((speaker) => (speaker.turn?.playerId === playerId ? speaker.turn : undefined));
  const playback = useRef<Playback>(undefined);
  const [progress, setProgress] = useState(AT_REST);

  const onFailed = useEffectEvent(() => {
    toast(t('playbackFailed'));
    freeSpeaker();
  });

  useEffect(() => {
    if (!turn) return undefined;

    const started = audio.play(turn.uri, {
      onProgress: setProgress,
      onFinished: freeSpeaker,
      onFailed: () => onFailed(),
    });
    playback.current = started;

    return () => {
      started.release();
      setProgress(AT_REST);
    };
  }, [audio, turn]);

  function toggle(): void {
    setProgress({ ...progress, isPlaying: !progress.isPlaying });

    if (!turn) useSpeaker.setState({ turn: { playerId, uri } });
    else if (progress.isPlaying) playback.current?.pause();
    else playback.current?.resume();
  }

  return { ...progress, toggle };
}
