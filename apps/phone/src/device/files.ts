import { File, FileMode, Paths } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  size: number;
}

export interface Files {
  /** Reads only the part that is asked for, so that a large file never has to fit in memory. */
  readChunk(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Moves one of the app's own files out of the cache, which the system may clear at any time. */
  keep(file: LocalFile, name: string): Promise<void>;
  /** Store the name and not this, since the app's own path changes with each update. */
  keptUri(name: string): string;
  discard(name: string): void;
}

export function localFileAt(uri: string): LocalFile {
  return { uri, size: new File(uri).size };
}

export const files: Files = {
  async readChunk(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  keep: ({ uri }, name) => new File(uri).move(new File(Paths.document, name)),

  keptUri: (name) => new File(Paths.document, name).uri,

  discard(name) {
    const file = new File(Paths.document, name);
    if (file.exists) file.delete();
  },
};
