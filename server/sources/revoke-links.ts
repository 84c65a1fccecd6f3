import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../context';
import type { ConnectionRow } from '../db/schema/sources';
import { matchCalendar } from './calendar/match-calendar';
import { needsRefresh } from './links/link';
import { openTokens } from './links/token-seal';
import { withBearer } from './wire/source-http';

/** The longest that a rider waits for a source. A slower revocation carries on after the reply. */
const WAIT_MS = 2000;

async function revokeAtSource(ctx: ServerContext, connection: ConnectionRow): Promise<void> {
  const source = ctx.sources[connection.provider];
  if (!source) return;
  const stored = openTokens(ctx, connection);
  const tokens = needsRefresh(ctx, connection) ? await source.refresh(stored.refreshToken) : stored;
  if (!tokens) return;

  const api = withBearer(tokens.accessToken);
  try {
    if (source.calendar && connection.calendarMarks !== '')
      await matchCalendar(source.calendar, api, [], ctx.clock.now());
  } finally {
    await source.revoke(api, tokens);
  }
}

/** For connections that have been deleted. Their tokens are gone for good, so each source gets one try. */
export async function revokeAtSources(ctx: ServerContext, deleted: ConnectionRow[]): Promise<void> {
  const revocations = deleted.map((connection) =>
    revokeAtSource(ctx, connection).catch((err: unknown) => {
      ctx.log.warn({ err, provider: connection.provider }, "A link couldn't be revoked at its source");
    }),
  );
  await Promise.race([Promise.all(revocations), sleep(WAIT_MS, null, { ref: false })]);
}
