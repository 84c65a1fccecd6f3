import { randomUUID } from 'node:crypto';

import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { FastifyRequest } from 'fastify';

import type { Athlete, TokenPair } from './athletes';
import { type Fields, type Site, STAND_IN_KEYS } from './site';

interface Holder {
  athlete: Athlete;
  pair: TokenPair;
  ageSec: number;
}

export function isOurClient({ switches }: Site, { client_id, client_secret }: Fields): boolean {
  return (
    !switches.refusesOurKeys &&
    client_id === STAND_IN_KEYS.clientId &&
    client_secret === STAND_IN_KEYS.clientSecret
  );
}

export function redeemCode(
  { consents }: Site,
  code: string,
): { athlete: Athlete; query: Fields } | undefined {
  const consent = consents.get(code);
  consents.delete(code);
  return consent;
}

export function issueTokens({ clock }: Site, athlete: Athlete, kept: TokenPair[] = []): TokenPair {
  const pair = {
    access: `${athlete.id}.${randomUUID()}`,
    refresh: `${athlete.id}.${randomUUID()}`,
    issuedAt: clock.now(),
  };
  athlete.tokens = [...kept, pair];
  return pair;
}

export function tokenReply({ access, refresh }: TokenPair, expiresInSec: number): object {
  return { token_type: 'Bearer', access_token: access, refresh_token: refresh, expires_in: expiresInSec };
}

export function holderOf(
  { athletes, clock }: Site,
  kind: 'access' | 'refresh',
  token = '',
): Holder | undefined {
  const athlete = athletes.get(token.split('.')[0]);
  const pair = athlete?.tokens.find((issued) => issued[kind] === token);
  return athlete && pair && { athlete, pair, ageSec: differenceInSeconds(clock.now(), pair.issuedAt) };
}

/** Checks the request's bearer token. Once it has passed, `callerOf` gives its athlete. */
export function admitBearer(site: Site, request: FastifyRequest, lifeSec: number): Holder | undefined {
  const holder = holderOf(site, 'access', request.headers.authorization?.replace('Bearer ', ''));
  if (!holder || holder.ageSec >= lifeSec) return undefined;
  request.setDecorator('athlete', holder.athlete);
  return holder;
}

export function callerOf(request: FastifyRequest): Athlete {
  return request.getDecorator('athlete');
}
