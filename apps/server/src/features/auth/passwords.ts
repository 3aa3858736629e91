import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// Without the letters and digits that look alike, since people read these out and copy them by hand.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GROUPS = 3;
const GROUP_LENGTH = 4;

/** Argon2id with 19 MiB and two passes, which are the library's defaults. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a hash as with one, so that timing does not tell which usernames exist. */
export async function isRightPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);

  await hashPassword(password);
  return false;
}

function randomGroup(): string {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

export function randomPassword(): string {
  return Array.from({ length: GROUPS }, randomGroup).join('-');
}
