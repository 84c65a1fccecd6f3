import { addSeconds } from 'date-fns/addSeconds';

import type { ServerContext } from '@/server/context';
import type { ConnectionRow } from '@/server/db/schema/sources';

import type { IssuedTokens, Tokens } from '../ride-source';
import { AccessLost } from '../wire/source-errors';
import { seal, unseal } from './seal';

export function sealTokens(
  { settings, clock }: ServerContext,
  { expiresInSec, ...tokens }: IssuedTokens,
): Pick<ConnectionRow, 'sealedTokens' | 'accessExpiresAt'> {
  return {
    sealedTokens: seal(settings, 'ride source tokens', tokens),
    accessExpiresAt: addSeconds(clock.now(), expiresInSec),
  };
}

export function openTokens({ settings }: ServerContext, { sealedTokens }: ConnectionRow): Tokens {
  const tokens = unseal<Tokens>(settings, 'ride source tokens', sealedTokens);
  // SECRET_KEY has changed, and only a new consent brings new tokens.
  if (!tokens) throw new AccessLost('expired');
  return tokens;
}
