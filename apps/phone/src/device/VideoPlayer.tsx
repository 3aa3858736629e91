import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer as Player } from 'expo-video';
import { useEffect, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';

export interface PlayerControls {
  /** Gives the moment at which it stopped, in seconds. */
  pause(): number;
}

export interface VideoPlayerProps {
  /** Of an HLS master playlist. The system's player picks the quality by the connection's speed. */
  url: string;
  /** A moment to stop at. Each new object moves the player there, and with none it plays from the start. */
  cue?: { seconds: number };
  onFailed(): void;
  ref: Ref<PlayerControls>;
}

function stopAt(player: Player, seconds: number): void {
  player.pause();
  player.currentTime = seconds;
}

export function VideoPlayer({ url, cue, onFailed, ref }: VideoPlayerProps): ReactElement {
  // The address is signed afresh each day, which is no reason to start the video again.
  const [uri] = useState(url);
  const player = useVideoPlayer({ uri, contentType: 'hls' });
  const [hasLoaded, setHasLoaded] = useState(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setHasLoaded(true);
    if (status === 'error') onFailed();
  });

  useEffect(() => {
    if (!hasLoaded) return;

    if (cue) stopAt(player, cue.seconds);
    else player.play();
  }, [player, hasLoaded, cue]);

  useImperativeHandle(ref, () => ({
    pause() {
      player.pause();
      return player.currentTime;
    },
  }));

  return (
    <VideoView
      player={player}
      nativeControls
      // A phone ignores this. A browser needs it to read byte ranges from another origin.
      crossOrigin="anonymous"
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={{ width: '100%', height: '100%', direction: 'ltr' }}
    />
  );
}
