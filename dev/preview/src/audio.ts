import type { Audio as DeviceAudio } from '@studio/phone/src/device/audio.ts';
import { asLocalFile } from './files.ts';

export const audio: DeviceAudio = {
  async record() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(stream);
    const startedAt = Date.now();
    const secondsSoFar = (): number => (Date.now() - startedAt) / 1000;
    recorder.start();

    return {
      secondsSoFar,
      stop: () =>
        new Promise((resolve) => {
          recorder.ondataavailable = ({ data }) =>
            resolve({ file: asLocalFile(data), seconds: Math.ceil(secondsSoFar()) });
          recorder.stop();
          for (const track of stream.getTracks()) track.stop();
        }),
    };
  },

  play(uri, { onProgress, onFinished, onFailed }) {
    const element = new Audio(uri);
    element.ontimeupdate = () =>
      onProgress({ position: element.currentTime, duration: element.duration, isPlaying: !element.paused });
    element.onended = onFinished;
    element.play().catch(onFailed);

    return {
      pause: () => element.pause(),
      resume: () => void element.play(),
      release() {
        element.ontimeupdate = null;
        element.pause();
      },
    };
  },
};
