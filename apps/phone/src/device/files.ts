import { File, FileMode } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  size: number;
}

export interface Files {
  /** Reads only the part that is asked for, so that a large file never has to fit in memory. */
  readChunk(uri: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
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
};
