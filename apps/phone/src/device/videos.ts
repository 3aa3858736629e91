import { compressedLongSide } from '@studio/domain/uploads/sending';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { localFileAt, type LocalFile } from './files.ts';
import { giveUpAfter } from './giveUpAfter.ts';
import { onceClosed } from './onceClosed.ts';

const COMPRESSED_BITS_PER_SECOND = 12_000_000;
const METADATA_PATIENCE_MS = 30_000;
const KEPT_FILE_NAME = 'video.mp4';

export type VideoOrigin = 'gallery' | 'files';

interface LongTask {
  /** From 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** A kept video goes by its folder's relative name, since the app's own path changes with each update. */
export interface Videos {
  /** Opens one of the system's pickers. Undefined when the person backs out. */
  pick(origin: VideoOrigin): Promise<LocalFile | undefined>;
  /** Undefined for a video that is light enough as it is, or that the phone cannot read. */
  compress(file: LocalFile, task: LongTask): Promise<LocalFile | undefined>;
  /** Puts the file where the system will not clear it, in place of what that folder held. */
  keep(file: LocalFile, folder: string): Promise<void>;
  kept(folder: string): Promise<LocalFile | undefined>;
  /** Deletes the folder and the folders inside it. */
  discard(folder: string): Promise<void>;
  saveToGallery(url: string, fileName: string, task: LongTask): Promise<'saved' | 'denied'>;
}

function keptFolder(folder: string): Directory {
  return new Directory(Paths.document, 'video-uploads', folder);
}

export const videos: Videos = {
  async pick(origin) {
    const picked =
      origin === 'gallery'
        ? (await onceClosed(launchImageLibraryAsync({ mediaTypes: 'videos' }))).assets?.[0]
        : (await File.pickFileAsync({ mimeTypes: 'video/*' })).result;
    return picked ? localFileAt(picked.uri) : undefined;
  },

  async compress({ uri, size }, { onProgress, signal }) {
    // iOS never answers for a file in which it finds no picture, such as any MKV or WebM.
    const metadata = await giveUpAfter(METADATA_PATIENCE_MS, getVideoMetaData(uri));
    if (!metadata) return undefined;

    const { width, height, duration } = metadata;
    const maxSize = compressedLongSide({ width, height, seconds: duration, bytes: size });
    if (!maxSize || signal.aborted) return undefined;

    const compressed = await Video.compress(
      uri,
      {
        // The automatic method would shrink it to 640 pixels.
        compressionMethod: 'manual',
        maxSize,
        bitrate: COMPRESSED_BITS_PER_SECOND,
        progressDivider: 2,
        getCancellationId: (id) => signal.addEventListener('abort', () => Video.cancelCompression(id)),
      },
      onProgress,
    );
    return localFileAt(compressed);
  },

  async keep({ uri }, folder) {
    const destination = new File(keptFolder(folder), KEPT_FILE_NAME);
    keptFolder(folder).create({ intermediates: true, idempotent: true });

    // A file in the cache is the app's own copy. Any other may be the person's original, and must stay.
    if (uri.startsWith(Paths.cache.uri)) await new File(uri).move(destination, { overwrite: true });
    else await new File(uri).copy(destination, { overwrite: true });
  },

  async kept(folder) {
    const file = new File(keptFolder(folder), KEPT_FILE_NAME);
    return file.exists ? localFileAt(file.uri) : undefined;
  },

  async discard(folder) {
    if (keptFolder(folder).exists) keptFolder(folder).delete();
  },

  async saveToGallery(url, fileName, { onProgress, signal }) {
    const isForWritingOnly = true;
    const { granted } = await requestPermissionsAsync(isForWritingOnly);
    if (!granted) return 'denied';

    const file = new File(Paths.cache, fileName);
    try {
      await File.createDownloadTask(url, file, {
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten / totalBytes),
        signal,
      }).downloadAsync();

      await Asset.create(file.uri);
      return 'saved';
    } finally {
      if (file.exists) file.delete();
    }
  },
};
