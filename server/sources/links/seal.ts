import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { Settings } from '@/server/settings';

const CIPHER = 'aes-256-gcm';

/** Each has its own key, so that one can't pass for the other. */
type Purpose = 'ride source tokens' | 'link ticket';

function keyFor({ SECRET_KEY }: Settings, purpose: Purpose): Buffer {
  return Buffer.from(hkdfSync('sha256', SECRET_KEY, '', purpose, 32));
}

/** Encrypts any JSON as text that is safe in an address. */
export function seal(settings: Settings, purpose: Purpose, value: object): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyFor(settings, purpose), nonce);
  const secret = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [nonce, cipher.getAuthTag(), secret].map((part) => part.toString('base64url')).join('.');
}

/** Null when the text has been altered, or was sealed under another SECRET_KEY. */
export function unseal<Value>(settings: Settings, purpose: Purpose, sealed: string): Value | null {
  const [nonce, tag, secret] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  try {
    const decipher = createDecipheriv(CIPHER, keyFor(settings, purpose), nonce, { authTagLength: 16 });
    decipher.setAuthTag(tag);
    return JSON.parse(Buffer.concat([decipher.update(secret), decipher.final()]).toString());
  } catch {
    return null;
  }
}
