import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { Image } from 'react-native-compressor';
import { localFileAt, type LocalFile } from './files.ts';
import { onceClosed } from './onceClosed.ts';

const MAX_LONG_SIDE = 2560;
// Android's compressor hands back the original when that is smaller, as a HEIC often is. At any quality
// below 1, Android's picker has made a JPEG of it first.
const PICKED_QUALITY = Platform.OS === 'android' ? 0.95 : 1;

interface Picture {
  uri: string;
  /** Not above 0 when the picker could not read the size. */
  width: number;
  height: number;
  mimeType?: string;
}

export interface Photos {
  /** Opens the system's picker, which needs no permission. Empty when the person backs out. */
  pick(limit: number): Promise<LocalFile[]>;
  /** Opens the system's camera, which needs the camera permission. Undefined when the person backs out. */
  take(): Promise<LocalFile | undefined>;
}

/** A PNG keeps its transparency. All else becomes JPEG, since the server cannot read HEIC. */
export async function compress({ uri, width, height, mimeType }: Picture): Promise<LocalFile> {
  // The compressor would enlarge a smaller picture to its limit.
  const ownLongSide = Math.max(width, height);
  const longSide = ownLongSide > 0 ? Math.min(ownLongSide, MAX_LONG_SIDE) : MAX_LONG_SIDE;

  const compressed = await Image.compress(uri, {
    compressionMethod: 'manual',
    maxWidth: longSide,
    maxHeight: longSide,
    quality: 0.85,
    output: mimeType === 'image/png' ? 'png' : 'jpg',
  });
  return localFileAt(compressed);
}

export const photos: Photos = {
  async pick(limit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: PICKED_QUALITY,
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
