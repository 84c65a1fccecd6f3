import { createHmac, hash, randomBytes } from 'node:crypto';

import type { Settings } from '../settings';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For values from `newSecret`, which are too long to guess and so need no slow hash. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** For values that could be guessed from a plain hash, such as a short code or an email address. */
export function keyedHash({ SECRET_KEY }: Settings, value: string): string {
  return createHmac('sha256', SECRET_KEY).update(value).digest('base64url');
}
