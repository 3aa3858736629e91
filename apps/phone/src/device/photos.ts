import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native-compressor';
import { localFileAt, type LocalFile } from './files.ts';
import { onceClosed } from './onceClosed.ts';

const LONG_SIDE = 2560;

export interface Photos {
  /** Opens the system's picker, which needs no permission. Empty when the person backs out. */
  pick(limit: number): Promise<LocalFile[]>;
  /** Opens the system's camera, which needs the camera permission. Undefined when the person backs out. */
  take(): Promise<LocalFile | undefined>;
}

/** A PNG keeps its transparency. All else becomes JPEG, since the server cannot read HEIC. */
export async function compress({ uri, mimeType }: { uri: string; mimeType?: string }): Promise<LocalFile> {
  const compressed = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: LONG_SIDE,
    maxHeight: LONG_SIDE,
    quality: 0.85,
    output: mimeType === 'image/png' ? 'png' : 'jpg',
  });
  return localFileAt(compressed);
}

export const photos: Photos = {
  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return Promise.all((assets ?? []).map(compress));
  },

  async take() {
    const { assets } = await onceClosed(launchCameraAsync({ mediaTypes: 'images' }));
    const [photo] = assets ?? [];
    return photo && compress(photo);
  },
};
