import { AudioModule, createAudioPlayer, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { localFileAt, type LocalFile } from './files.ts';

const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 64_000 };
// The native constructor reads the format from the top level, where the library's own hook puts it.
const NATIVE_SPEECH = { ...SPEECH, ...(Platform.OS === 'ios' ? SPEECH.ios : SPEECH.android) };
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

let isRecordingAllowed = false;

/** On an iPhone, taking this away stops any recording that is under way. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  isRecordingAllowed = allowsRecording;
  // By default a voice note would play over other apps' sound, and on Android through a phone call.
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

export const audio: Audio = {
  async record() {
    await allowRecording(true);

    const recorder = new AudioModule.AudioRecorder(NATIVE_SPEECH);
    const secondsSoFar = (): number => recorder.getStatus().durationMillis / 1000;

    function freeMicrophone(): Promise<void> {
      recorder.release();
      return allowRecording(false);
    }

    try {
      await recorder.prepareToRecordAsync(SPEECH);
      recorder.record();
    } catch (error) {
      await freeMicrophone();
      throw error;
    }

    return {
      secondsSoFar,
      async stop() {
        const seconds = Math.max(1, Math.round(secondsSoFar()));
        try {
          await recorder.stop();
          if (!recorder.uri) throw new Error('The recorder made no file.');
          return { file: localFileAt(recorder.uri), seconds };
        } finally {
          await freeMicrophone();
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

    // Setting the mode is what lets a voice note be heard on a silenced phone.
    if (!isRecordingAllowed) allowRecording(false).catch(listener.onFailed);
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
