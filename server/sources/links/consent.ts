import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, type SQL } from 'drizzle-orm';

import type { LinkResult } from '@/contract/connections';
import { hashSecret, keyedHash, newSecret } from '@/server/auth/secrets';
import type { ServerContext } from '@/server/context';
import { linkRequests } from '@/server/db/schema/sources';
import { ApiError } from '@/server/http/api-error';
import { withRider } from '@/server/riders/rider-scope';
import type { Settings } from '@/server/settings';

import type { Consent, RideSource } from '../ride-source';
import { saveGrant } from './save-grant';
import { seal, unseal } from './seal';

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

function requestFor({ provider }: RideSource, { state }: ConsentAnswer): SQL | undefined {
  return and(eq(linkRequests.stateHash, hashSecret(state)), eq(linkRequests.provider, provider));
}

/**
 * The return link, carrying the answer as a ticket. Null for a `state` that was never issued or has been used.
 * Nothing is linked yet: the page may have been forwarded to someone other than the rider who asked for it.
 */
export async function returnFromConsent(
  ctx: ServerContext,
  source: RideSource,
  answer: ConsentAnswer,
): Promise<string | null> {
  const [request] = await ctx.db.select().from(linkRequests).where(requestFor(source, answer));
  if (!request) return null;

  const target = new URL(request.returnUrl);
  target.searchParams.set('provider', source.provider);
  target.searchParams.set('ticket', seal(ctx.settings, 'link ticket', answer));
  return target.href;
}

/** Whoever presents a ticket spends it, and only the rider who started the link gains by it. */
export async function redeemTicket(
  ctx: ServerContext,
  source: RideSource,
  riderId: string,
  ticket: string,
): Promise<LinkResult> {
  const answer = unseal<ConsentAnswer>(ctx.settings, 'link ticket', ticket);
  if (!answer) return 'failed';
  const [request] = await ctx.db.delete(linkRequests).where(requestFor(source, answer)).returning();
  const isValid = request?.userId === riderId && request.expiresAt > ctx.clock.now();
  return isValid ? link(ctx, source, riderId, answer) : 'failed';
}
