import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { photos } from './photos.ts';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn(async (uri: string) => uri) } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));

async function pick(image: object) {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: 'file:///picked', ...image }] });
  await photos.pick(1);

  return {
    picker: jest.mocked(launchImageLibraryAsync).mock.lastCall[0],
    compressor: jest.mocked(Image.compress).mock.lastCall[1],
  };
}

test.each([
  ['a large image is shrunk', { width: 3024, height: 4032 }, 2560],
  ['a small image is not enlarged', { width: 400, height: 300 }, 400],
  ['an image whose size the picker does not know is treated as large', { width: 0, height: 0 }, 2560],
])('%s', async (_rule, size, longSide) => {
  const { compressor } = await pick(size);

  expect(compressor).toMatchObject({ maxWidth: longSide, maxHeight: longSide });
});

test('a PNG stays a PNG', async () => {
  const { compressor } = await pick({ width: 400, height: 400, mimeType: 'image/png' });

  expect(compressor.output).toBe('png');
});

test("only Android's picker is asked to encode the image afresh", async () => {
  const { picker } = await pick({ width: 3024, height: 4032, mimeType: 'image/heic' });

  expect(picker.quality < 1).toBe(Platform.OS === 'android');
});
