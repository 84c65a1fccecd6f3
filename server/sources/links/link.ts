import { subSeconds } from 'date-fns/subSeconds';
import { and, eq } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/database';
import { type ConnectionRow, connections } from '@/server/db/schema/sources';
import { takeTurns } from '@/server/riders/turns';

import type { RideSource } from '../ride-source';
import { AccessLost, PermissionMissing } from '../wire/source-errors';
import { type SourceApi, withBearer } from '../wire/source-http';
import { admitCall, heedRateLimit } from './rate-pauses';
import { openTokens, sealTokens } from './token-seal';

const REFRESH_EARLY_SEC = 600;
/** A refresh holds a database connection, so a source that hangs may have only one. */
const inTurn = takeTurns(1);

/** A working connection. Its `api` refreshes tokens and keeps within the source's rate limits. */
export interface Link {
  ctx: ServerContext;
  source: RideSource;
  connection: ConnectionRow;
  api: SourceApi;
}

export function needsRefresh({ clock }: ServerContext, { accessExpiresAt }: ConnectionRow): boolean {
  return subSeconds(accessExpiresAt, REFRESH_EARLY_SEC) <= clock.now();
}

export async function updateConnection(
  db: Queryable,
  { id }: ConnectionRow,
  change: PgUpdateSetSource<typeof connections>,
): Promise<void> {
  await db.update(connections).set(change).where(eq(connections.id, id));
}

/** A refresh token works once. The row's lock makes other processes wait, and they then find the new pair. */
function renewTokens({ ctx, source, connection: stale }: Link): Promise<ConnectionRow> {
  return ctx.db.transaction(async (tx) => {
    const [current] = await tx
      .select()
      .from(connections)
      .where(eq(connections.id, stale.id))
      .for('no key update');
    if (!current) throw new AccessLost();
    if (current.sealedTokens !== stale.sealedTokens) return current;

    const tokens = await source.refresh(openTokens(ctx, current).refreshToken);
    if (!tokens) throw new AccessLost(needsRefresh(ctx, current) ? 'expired' : 'revoked');
    const renewed = sealTokens(ctx, tokens);
    await updateConnection(tx, current, renewed);
    return { ...current, ...renewed };
  });
}

/** Null when the link has gone, needs reconnecting, or its source has been turned off. */
export async function openLink(
  ctx: ServerContext,
  connectionId: string,
  isBulk: boolean,
): Promise<Link | null> {
  const [connection] = await ctx.db
    .select()
    .from(connections)
    .where(and(eq(connections.id, connectionId), eq(connections.status, 'linked')));
  const source = connection && ctx.sources[connection.provider];
  if (!source) return null;

  const call: SourceApi = async (request) => {
    const reply = await withBearer(openTokens(ctx, link.connection).accessToken)(request);
    await heedRateLimit(link, reply);
    if (source.lacksPermission(reply)) throw new PermissionMissing();
    return reply;
  };
  const api: SourceApi = async (request) => {
    await admitCall(link, isBulk);
    if (!needsRefresh(ctx, link.connection)) {
      const reply = await call(request);
      if (reply.status !== 401) return reply;
    }
    link.connection = await inTurn(source.provider, () => renewTokens(link));
    return call(request);
  };
  const link: Link = { ctx, source, connection, api };
  return link;
}
