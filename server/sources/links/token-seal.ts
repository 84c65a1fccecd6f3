import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { addSeconds } from 'date-fns/addSeconds';

import type { ServerContext } from '@/server/context';
import type { ConnectionRow } from '@/server/db/schema/sources';

import type { IssuedTokens, Tokens } from '../ride-source';
import { AccessLost } from '../wire/source-errors';

const CIPHER = 'aes-256-gcm';

function sealingKey({ settings }: ServerContext): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.SECRET_KEY, '', 'ride source tokens', 32));
}

export function sealTokens(
  ctx: ServerContext,
  { expiresInSec, ...tokens }: IssuedTokens,
): Pick<ConnectionRow, 'sealedTokens' | 'accessExpiresAt'> {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, sealingKey(ctx), nonce);
  const secret = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return {
    sealedTokens: [nonce, cipher.getAuthTag(), secret].map((part) => part.toString('base64url')).join('.'),
    accessExpiresAt: addSeconds(ctx.clock.now(), expiresInSec),
  };
}

export function openTokens(ctx: ServerContext, { sealedTokens }: ConnectionRow): Tokens {
  const [nonce, tag, secret] = sealedTokens.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv(CIPHER, sealingKey(ctx), nonce, { authTagLength: 16 }).setAuthTag(tag);
  try {
    return JSON.parse(Buffer.concat([decipher.update(secret), decipher.final()]).toString());
  } catch {
    // SECRET_KEY has changed, and only a new consent brings new tokens.
    throw new AccessLost('expired');
  }
}
