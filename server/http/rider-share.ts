// Keeps each rider to a share of an API process. It is counted in memory, so a refusal costs the database nothing.
import { RateLimiterMemory } from 'rate-limiter-flexible';

import type { Route } from '@/contract/route';

import { refuseAsTooMany } from '../auth/throttle';
import { takeTurns } from '../riders/turns';
import type { Settings } from '../settings';

/** How many reads a change counts as, since most changes replan. */
const CHANGE_COST = 5;
/** Of each sort, so that a slow upload or a change that waits doesn't hold up the rider's reads. */
const REQUESTS_AT_ONCE = 2;

export interface RiderShare {
  /** Refuses a rider who has spent this minute's requests. */
  count(riderId: string, route: Route): Promise<unknown>;
  inTurn<Result>(riderId: string, route: Route, work: () => Promise<Result>): Promise<Result>;
}

function sortOf({ method, body }: Route): string {
  if (body === 'multipart') return 'upload';
  return method === 'GET' ? 'read' : 'change';
}

export function createRiderShare({ RIDER_REQUESTS_PER_MINUTE }: Settings): RiderShare {
  const limiter = new RateLimiterMemory({ points: RIDER_REQUESTS_PER_MINUTE, duration: 60 });
  const inTurn = takeTurns(REQUESTS_AT_ONCE);
  return {
    count: (riderId, { method }) =>
      limiter.consume(riderId, method === 'GET' ? 1 : CHANGE_COST).catch(refuseAsTooMany),
    inTurn: (riderId, route, work) => inTurn(`${sortOf(route)}:${riderId}`, work),
  };
}
