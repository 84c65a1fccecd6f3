// Keeps each rider to a share of an API process. It is counted in memory, so a refusal costs the database nothing.
import { setTimeout as sleep } from 'node:timers/promises';

import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import type { Route } from '@/contract/route';
import { routes } from '@/contract/routes';

import { refuseAsTooMany } from '../auth/throttle';
import { takeTurns } from '../riders/turns';
import type { Settings } from '../settings';

/** In reads. Most changes replan, and the last two have the API itself read or write a file. */
const COST = { read: 1, workoutChoice: 3, change: 5, recordedRide: 25, exportOrCourse: 100 };
/** These reads write workouts for the rider to choose from. */
const WORKOUT_CHOICES: Route[] = [routes.getAlternatives, routes.getUpcomingAlternatives, routes.getLibrary];
const REPLY_CHARS_PER_READ = 100_000;
/** Of each sort, so that a slow upload or a change that waits doesn't hold up the rider's reads. */
const REQUESTS_AT_ONCE = 2;
/** A replan holds up the whole process for a moment, so a minute's changes are spread over spells of this length. */
const SPELL_SEC = 3;

export interface RiderShare {
  /** Refuses a rider who has spent this minute's requests. */
  count(riderId: string, route: Route): Promise<unknown>;
  /** A large reply counts as several reads. */
  countReply(riderId: string, body: string): void;
  /** `caller` is a rider's id, or a stranger's address. */
  inTurn<Result>(caller: string, route: Route, work: () => Promise<Result>): Promise<Result>;
}

function costOf(route: Route): number {
  if (route === routes.exportAccount || route === routes.readCourse) return COST.exportOrCourse;
  if (route === routes.saveRide) return COST.recordedRide;
  if (WORKOUT_CHOICES.includes(route)) return COST.workoutChoice;
  return route.method === 'GET' ? COST.read : COST.change;
}

function sortOf({ method, body }: Route): string {
  if (body === 'multipart') return 'upload';
  return method === 'GET' ? 'read' : 'change';
}

export function createRiderShare({ RIDER_REQUESTS_PER_MINUTE }: Settings): RiderShare {
  const limiter = new RateLimiterMemory({ points: RIDER_REQUESTS_PER_MINUTE, duration: 60 });
  const pacer = new RateLimiterMemory({
    points: (RIDER_REQUESTS_PER_MINUTE * SPELL_SEC) / 60,
    duration: SPELL_SEC,
  });
  const inTurn = takeTurns(REQUESTS_AT_ONCE);

  function pace(key: string, cost: number): Promise<unknown> {
    return pacer
      .consume(key, cost)
      .catch(({ msBeforeNext }: RateLimiterRes) => sleep(msBeforeNext).then(() => pace(key, cost)));
  }

  return {
    count: (riderId, route) => limiter.consume(riderId, costOf(route)).catch(refuseAsTooMany),
    countReply(riderId, { length }) {
      if (length > REPLY_CHARS_PER_READ)
        void limiter.penalty(riderId, Math.floor(length / REPLY_CHARS_PER_READ));
    },
    inTurn(caller, route, work) {
      const sort = sortOf(route);
      const key = `${sort}:${caller}`;
      const isPaced = (sort === 'change' && route.access !== 'public') || WORKOUT_CHOICES.includes(route);
      const cost = Math.min(costOf(route), COST.change);
      return inTurn(key, isPaced ? () => pace(key, cost).then(work) : work);
    },
  };
}
