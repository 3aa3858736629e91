import { AudioModule, createAudioPlayer, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { localFileAt, type LocalFile } from './files.ts';

const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
const PROGRESS_EVERY_MS = 200;

export interface RecordedVoice {
  file: LocalFile;
  seconds: number;
}

export interface Recording {
  secondsSoFar(): number;
  /** Frees the microphone. Call it once. */
  stop(): Promise<RecordedVoice>;
}

export interface PlaybackListener {
  /** `duration` is 0 until the file has loaded. */
  onProgress(progress: { position: number; duration: number; isPlaying: boolean }): void;
  onFinished(): void;
  onFailed(): void;
}

export interface Playback {
  pause(): void;
  resume(): void;
  release(): void;
}

export interface Audio {
  /** Needs the microphone permission. */
  record(): Promise<Recording>;
  play(uri: string, listener: PlaybackListener): Playback;
}

/** While recording is allowed, an iPhone plays through its earpiece. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export const audio: Audio = {
  async record() {
    await allowRecording(true);

    const recorder = new AudioModule.AudioRecorder(SPEECH);
    await recorder.prepareToRecordAsync(SPEECH);
    recorder.record();

    const secondsSoFar = (): number => recorder.getStatus().durationMillis / 1000;

    return {
      secondsSoFar,
      async stop() {
        const seconds = Math.max(1, Math.round(secondsSoFar()));
        try {
          await recorder.stop();
          if (!recorder.uri) throw new Error('The recorder made no file.');
          return { file: localFileAt(recorder.uri), seconds };
        } finally {
          recorder.release();
          await allowRecording(false);
        }
      },
    };
  },

  play(uri, listener) {
    const player = createAudioPlayer(uri, { updateInterval: PROGRESS_EVERY_MS });

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return listener.onFailed();
      if (status.didJustFinish) return listener.onFinished();

      const isPlaying = status.playing || status.isBuffering;
      listener.onProgress({ position: status.currentTime, duration: status.duration, isPlaying });
    });

    allowRecording(false).catch(listener.onFailed);
    player.play();

    return {
      pause: () => player.pause(),
      resume: () => player.play(),
      release() {
        subscription.remove();
        player.pause();
        player.release();
      },
    };
  },
};
