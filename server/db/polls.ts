// Every open app polls Today, which takes two small statements. They have connections of their own and go before
// longer work, so that no rider's replans, uploads or exports can slow another's poll.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import type { Logger } from 'pino';

import type { Settings } from '../settings';
import { type Database, openDatabase } from './database';

/** Of the event loop: to finish this one, to read a request that is waiting, and to send its first statement. */
const TURNS_TO_BEGIN = 3;
/** Polls that never let up delay a piece of other work by no more than this. */
const LONGEST_WAIT_MS = 5;
const SLICE_MS = 3;

/** Unless told, PostgreSQL plans a statement anew for its first five runs on a connection, at five times the cost of Today. */
export function openPollDatabase(settings: Settings, log: Logger): Database {
  const size = Math.ceil(settings.DATABASE_POOL_SIZE / 2);
  return openDatabase({ ...settings, DATABASE_POOL_SIZE: size }, log, 'force_generic_plan');
}

/** Lets the polls that have arrived be answered. Call it before work that holds up the process for milliseconds. */
export async function giveWay({ $client: pool }: Database): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (let turn = 0; turn < TURNS_TO_BEGIN; turn++) await nextTurn();
  while (pool.idleCount < pool.totalCount && performance.now() < deadline) await sleep(1);
}

/** Runs the steps to their end, giving way before, after and every few milliseconds between. */
export async function runGivingWay<Result>(
  pollDb: Database,
  steps: Generator<void, Result>,
): Promise<Result> {
  let step: IteratorResult<void, Result> | undefined;
  for (;;) {
    await giveWay(pollDb);
    if (step?.done) return step.value;
    const sliceEnd = performance.now() + SLICE_MS;
    do step = steps.next();
    while (!step.done && performance.now() < sliceEnd);
  }
}
