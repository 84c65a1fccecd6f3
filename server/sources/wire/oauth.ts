import { z } from 'zod';

import type { Consent, IssuedTokens } from '../ride-source';
import { readReply, send, type SourceReply, withQuery } from './source-http';

export interface OAuthClient {
  clientId: string;
  clientSecret: string;
  authorizeUrl: string;
  tokenUrl: string;
}

const tokenReply = z.object({ access_token: z.string(), refresh_token: z.string(), expires_in: z.number() });

export function consentUrl(
  client: OAuthClient,
  { state, redirectUri }: Consent,
  extras: Record<string, string>,
): string {
  const query = { client_id: client.clientId, redirect_uri: redirectUri, response_type: 'code', state };
  return withQuery(client.authorizeUrl, { ...query, ...extras });
}

function requestTokens(client: OAuthClient, grant: Record<string, string>): Promise<SourceReply> {
  const form = { client_id: client.clientId, client_secret: client.clientSecret, ...grant };
  return send({ method: 'POST', url: client.tokenUrl, form });
}

export function exchangeCode(
  client: OAuthClient,
  code: string,
  extras?: Record<string, string>,
): Promise<SourceReply> {
  return requestTokens(client, { grant_type: 'authorization_code', code, ...extras });
}

export function readTokens(reply: SourceReply): IssuedTokens {
  const { access_token, refresh_token, expires_in } = readReply(reply, tokenReply);
  return { accessToken: access_token, refreshToken: refresh_token, expiresInSec: expires_in };
}

/** A 400 can also mean that our own keys are wrong; `isDeadGrant` tells the two apart by the body. */
export async function refreshTokens(
  client: OAuthClient,
  refreshToken: string,
  isDeadGrant: (body: Buffer) => boolean,
): Promise<IssuedTokens | null> {
  const reply = await requestTokens(client, { grant_type: 'refresh_token', refresh_token: refreshToken });
  return reply.status === 400 && isDeadGrant(reply.body) ? null : readTokens(reply);
}
