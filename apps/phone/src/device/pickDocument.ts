import { File } from 'expo-file-system';

// Android's picker may give a document's number, such as "msf:31", in place of its name.
const FILE_NAME = /[^/:]+\.\w+$/;

export interface PickedDocument {
  /** Empty when the system does not tell it. */
  name: string;
  size: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

/** Opens the system's file picker. Undefined when the person backs out. */
export type PickDocument = () => Promise<PickedDocument | undefined>;

export const pickDocument: PickDocument = async () => {
  // Every type is offered, since apps label a CSV file in many ways.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return undefined;

  return { name: FILE_NAME.exec(file.name)?.[0] ?? '', size: file.size, bytes: () => file.bytes() };
};
