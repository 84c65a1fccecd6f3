import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';

import type { LinkResult } from '@/contract/connections';
import { hashSecret, keyedHash, newSecret } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import { linkRequests } from '@/server/db/schema/sources';
import { ApiError } from '@/server/http/api-error';
import { withRider } from '@/server/riders/rider-scope';
import type { Settings } from '@/server/settings';

import type { Consent, RideSource } from '../ride-source';
import { saveGrant } from './save-grant';

const CONSENT_MINUTES = 30;

/** What a consent page sends back. */
interface ConsentAnswer {
  state: string;
  code?: string;
  scope?: string;
  error?: string;
}

function isOwnAddress(settings: Settings, { protocol, origin }: URL): boolean {
  const isOwnSite = [settings.PUBLIC_URL, ...settings.WEB_ORIGINS].some(
    (site) => new URL(site).origin === origin,
  );
  return isOwnSite || settings.APP_SCHEMES.some((scheme) => `${scheme}:` === protocol);
}

function consentFor({ settings }: ServerContext, source: RideSource, state: string): Consent {
  return {
    state,
    redirectUri: `${settings.PUBLIC_URL}/connections/${source.provider}/callback`,
    // Only this server can work it out, so it needn't be stored.
    verifier: keyedHash(settings, `pkce:${state}`),
  };
}

/** The address of the source's consent page. */
export async function beginConsent(
  ctx: ServerContext,
  source: RideSource,
  riderId: string,
  returnUrl: string,
): Promise<string> {
  const target = new URL(returnUrl);
  if (!isOwnAddress(ctx.settings, target))
    throw new ApiError('invalid_input', 'The return link must lead back to this app.');

  const state = newSecret();
  const request = {
    stateHash: hashSecret(state),
    returnUrl: target.href,
    expiresAt: addMinutes(ctx.clock.now(), CONSENT_MINUTES),
  };
  await ctx.db
    .insert(linkRequests)
    .values({ userId: riderId, provider: source.provider, ...request })
    .onConflictDoUpdate({ target: [linkRequests.userId, linkRequests.provider], set: request });
  return source.authorizeUrl(consentFor(ctx, source, state));
}

async function link(
  ctx: ServerContext,
  source: RideSource,
  riderId: string,
  answer: ConsentAnswer,
): Promise<LinkResult> {
  const { state, code, scope, error = 'access_denied' } = answer;
  if (!code) return error === 'access_denied' ? 'refused' : 'failed';
  try {
    const grant = await source.exchange(code, consentFor(ctx, source, state), scope);
    return grant
      ? await withRider(ctx, riderId, (rider) => saveGrant(rider, source, grant))
      : 'missing_scope';
  } catch (err) {
    ctx.log.warn({ err, provider: source.provider }, 'Linking a source failed');
    return 'failed';
  }
}

/** The return link, carrying the result. Null for a `state` that was never issued or has been used. */
export async function finishConsent(
  ctx: ServerContext,
  source: RideSource,
  answer: ConsentAnswer,
): Promise<string | null> {
  const [request] = await ctx.db
    .delete(linkRequests)
    .where(
      and(eq(linkRequests.stateHash, hashSecret(answer.state)), eq(linkRequests.provider, source.provider)),
    )
    .returning();
  if (!request) return null;

  const result =
    request.expiresAt > ctx.clock.now() ? await link(ctx, source, request.userId, answer) : 'failed';
  const target = new URL(request.returnUrl);
  target.searchParams.set('provider', source.provider);
  target.searchParams.set('result', result);
  return target.href;
}
