import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { audio } from './audio.ts';

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: () => ({ durationMillis: 4200 }),
  stop: jest.fn(),
  release: jest.fn(),
};
const mockPlayer = { addListener: jest.fn(), play: jest.fn() };

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 900 })) }));

const audioMode = () => jest.mocked(setAudioModeAsync).mock.lastCall[0];

test('a recording gives its file and its length', async () => {
  const recording = await audio.record();

  expect(await recording.stop()).toEqual({ file: { uri: mockRecorder.uri, size: 900 }, seconds: 4 });
});

test('the microphone is freed even when stopping fails', async () => {
  const recording = await audio.record();
  mockRecorder.stop.mockRejectedValueOnce(new Error('Too short'));

  await expect(recording.stop()).rejects.toThrow('Too short');

  expect(mockRecorder.release).toHaveBeenCalled();
  expect(audioMode()).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test("the recorder is made with this platform's own format", async () => {
  const recording = await audio.record();
  await recording.stop();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({ outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }) }),
  );
});

test('the microphone is freed when a recording cannot start', async () => {
  mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('In a call'));

  await expect(audio.record()).rejects.toThrow('In a call');

  expect(mockRecorder.release).toHaveBeenCalled();
  expect(audioMode()).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

test('playing a voice note does not end a recording that is under way', async () => {
  const recording = await audio.record();

  audio.play(mockRecorder.uri, { onProgress: jest.fn(), onFinished: jest.fn(), onFailed: jest.fn() });

  expect(audioMode()).toMatchObject({ allowsRecording: true, playsInSilentMode: true });
  await recording.stop();
});

test("a voice note pauses other apps' sound", () => {
  audio.play(mockRecorder.uri, { onProgress: jest.fn(), onFinished: jest.fn(), onFailed: jest.fn() });

  expect(audioMode().interruptionMode).toBe('doNotMix');
});

test.each([
  { status: { error: 'No network' }, told: 'onFailed' },
  { status: { didJustFinish: true }, told: 'onFinished' },
  { status: { currentTime: 1, duration: 4, playing: true }, told: 'onProgress' },
])("the player's status $status calls $told", ({ status, told }) => {
  const listener = { onProgress: jest.fn(), onFinished: jest.fn(), onFailed: jest.fn() };
  audio.play(mockRecorder.uri, listener);

  mockPlayer.addListener.mock.lastCall[1](status);

  expect(listener[told]).toHaveBeenCalledTimes(1);
});
