import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function keyFor(use: string, secretKey: string, accountId: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, accountId, `platform-password ${use}`, KEY_BYTES));
}

/** Each account has a key of its own, so a sealed password that is copied to another row does not open. */
export function sealPassword(secretKey: string, accountId: string, password: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor('seal', secretKey, accountId), nonce);

  return Buffer.concat([nonce, cipher.update(password), cipher.final(), cipher.getAuthTag()]);
}

export function unsealPassword(secretKey: string, accountId: string, sealed: Buffer): string {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, keyFor('seal', secretKey, accountId), nonce);
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));

  return Buffer.concat([
    decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}

/** Tells two passwords apart, and without the secret key gives nothing to guess against. */
export function digestPassword(secretKey: string, accountId: string, password: string): string {
  return createHmac('sha256', keyFor('digest', secretKey, accountId))
    .update(password)
    .digest('hex');
}
