import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { videos } from './videos.ts';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({ getVideoMetaData: jest.fn(), Video: { compress: jest.fn() } }));

const task = { onProgress: jest.fn(), signal: new AbortController().signal };

function newFile(folder: typeof Paths.cache, name: string) {
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return file;
}

afterEach(() => jest.useRealTimers());

test('a 4K video is compressed to 1080p, and not to the library default', async () => {
  jest
    .mocked(getVideoMetaData)
    .mockResolvedValue({ width: 2160, height: 3840, duration: 60, size: 1, extension: 'mp4' });
  jest.mocked(Video.compress).mockResolvedValue(newFile(Paths.cache, 'small.mp4').uri);

  await videos.compress({ uri: 'file:///large.mp4', size: 1 }, task);

  expect(jest.mocked(Video.compress).mock.calls[0][1]).toMatchObject({
    compressionMethod: 'manual',
    maxSize: 1920,
  });
});

test('a video that the compressor never describes is left as it is', async () => {
  jest.useFakeTimers();
  jest.mocked(getVideoMetaData).mockReturnValue(new Promise(() => {}));

  const compressed = videos.compress({ uri: 'file:///export.mkv', size: 1 }, task);
  jest.advanceTimersByTime(30_000);

  expect(await compressed).toBeUndefined();
});

test("keeping a picker's copy takes it out of the cache", async () => {
  const { uri } = newFile(Paths.cache, 'picked.mp4');

  await videos.keep({ uri, size: 0 }, 'account/first');

  expect(new File(uri).exists).toBe(false);
  expect(await videos.kept('account/first')).toBeDefined();
});

test("keeping the person's own file leaves it where it is", async () => {
  const { uri } = newFile(Paths.document, 'export.mp4');

  await videos.keep({ uri, size: 0 }, 'account/second');

  expect(new File(uri).exists).toBe(true);
});

test('nothing is saved when the gallery is denied', async () => {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await videos.saveToGallery('https://studio.example/video.mp4', 'video.mp4', task)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});
