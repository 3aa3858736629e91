import type { Selectable } from 'kysely';
import type { Actor, WriteContext } from '../context.ts';
import type { Database } from '../database/connect.ts';
import type { DB } from '../database/tables.ts';
import type { MediaStore } from '../services/MediaStore.ts';
import { refusal } from './refusals.ts';

export type Media = Selectable<DB['media']>;

/** How one sort of file, such as an image, is checked and kept. */
export interface MediaKind {
  maxBytes: number;
  /** Stores the upload's files under `<media id>/`, or throws a refusal that says what is wrong with it. */
  keep(store: MediaStore, mediaId: string, uploadedFile: string): Promise<void>;
}

/** What a file is for. The feature that owns the record decides who may send it and who may see it. */
export interface MediaPurpose {
  name: string;
  kind: MediaKind;
  /** Throws a refusal unless the caller may attach such a file to the record. */
  checkUpload(context: WriteContext, refId: string | null): Promise<void>;
  /** Asked on every request for one of the media's files. */
  isVisible(db: Database, actor: Actor, media: Media, fileName: string): Promise<boolean>;
  /** Runs once, in the transaction that marks the media as stored. */
  onStored?(context: WriteContext, media: Media): Promise<void>;
}

export function purposeNamed(purposes: MediaPurpose[], name: string): MediaPurpose {
  const purpose = purposes.find((candidate) => candidate.name === name);
  if (!purpose) throw refusal('unknown_purpose');
  return purpose;
}
