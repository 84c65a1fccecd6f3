import type { SourceProvider } from '@/domain/ride/recording';

import type { ConnectionRow } from '../db/schema/sources';
import { type JobKind, PRIORITY } from '../jobs/job';

/** `provider` puts the job in that source's lane. */
export type LinkPayload = { riderId: string; connectionId: string; provider?: SourceProvider };
export type RidePayload = LinkPayload & { externalId: string };

export function linkPayload({
  id,
  userId,
  provider,
}: Pick<ConnectionRow, 'id' | 'userId' | 'provider'>): LinkPayload {
  return { riderId: userId, connectionId: id, provider };
}

function perLink(name: string, priority: number): JobKind<LinkPayload> {
  return { name, priority, key: ({ connectionId }) => connectionId };
}

function perRide(name: string, priority: number): JobKind<RidePayload> {
  return { name, priority, key: ({ connectionId, externalId }) => `${connectionId}:${externalId}` };
}

/** It takes its turn. Going first, a stream of synced rides would starve uploads and pushes on a busy worker. */
export const FETCH_RIDE = perRide('fetch-source-ride', PRIORITY.normal);
export const RENAME_RIDE = perRide('rename-source-ride', PRIORITY.normal);
export const REPLACE_RIDE = perRide('replace-source-ride', PRIORITY.normal);
export const CONFIRM_DELETION = perRide('confirm-source-deletion', PRIORITY.normal);
export const CHECK_ACCESS = perLink('check-source-access', PRIORITY.normal);
export const SYNC_CALENDAR = perLink('sync-source-calendar', PRIORITY.normal);
export const LIST_HISTORY = perLink('list-source-history', PRIORITY.bulk);
export const IMPORT_HISTORY = perLink('import-source-history', PRIORITY.bulk);
export const CATCH_UP = perLink('catch-up-with-source', PRIORITY.bulk);
