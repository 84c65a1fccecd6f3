import type { SourceProvider } from '@/domain/ride/recording';
import type { ServerContext } from '@/server/context';
import { found } from '@/server/http/api-error';
import { beginConsent, redeemTicket, returnFromConsent } from '@/server/sources/links/consent';

import { answerConsent } from './answer-consent';
import type { SourceStandIns } from './source-stand-ins';
import type { StandInRide } from './stand-in-ride';

export interface SourceTools {
  ctx: ServerContext;
  sources: SourceStandIns;
}

/** Links a rider to a new athlete with these rides, through the same consent as in the app. */
export async function linkAthlete(
  { ctx, sources }: SourceTools,
  riderId: string,
  provider: SourceProvider,
  rides: StandInRide[] = [],
): Promise<void> {
  const source = found(ctx.sources[provider], 'source');
  const { pathname, search } = new URL(await beginConsent(ctx, source, riderId, ctx.settings.PUBLIC_URL));
  const athleteId = sources[provider].addAthlete(rides).id;
  const { searchParams } = await answerConsent(sources[provider].url() + pathname + search, { athleteId });
  const { state, code, scope } = Object.fromEntries(searchParams);
  const returnLink = found(await returnFromConsent(ctx, source, { state, code, scope }), 'consent');
  await redeemTicket(ctx, source, riderId, String(new URL(returnLink).searchParams.get('ticket')));
}
