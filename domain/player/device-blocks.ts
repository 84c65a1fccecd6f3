import { range, sumBy } from 'es-toolkit';

import type { Part, Repeat } from '../plan/workout';

/** `steps`, ridden `times` times. */
export interface Block<Item> {
  times: number;
  steps: Item[];
}

function isRepeat(part: Part): part is Repeat {
  return 'times' in part;
}

/**
 * A workout's structure as bike computers can hold it, in indexes of its steps. They can't leave out a repeat's last
 * rest, so the last time round is written out. Not all can nest repeats, so only the innermost stay repeats.
 */
export function deviceBlocks(structure: Part[]): Block<number>[] {
  let next = 0;
  function take(times: number, length: number): Block<number> {
    const steps = range(next, next + length);
    next += times * length;
    return { times, steps };
  }

  function blocksOf(part: Part): Block<number>[] {
    if (!isRepeat(part)) return [take(1, 1)];
    const { times, parts, rest } = part;
    if (parts.some(isRepeat)) {
      return range(times).flatMap((round) =>
        (round > 0 && rest ? [rest, ...parts] : parts).flatMap(blocksOf),
      );
    }
    return rest ? [take(times - 1, parts.length + 1), take(1, parts.length)] : [take(times, parts.length)];
  }
  return structure.flatMap(blocksOf).filter(({ times }) => times > 0);
}

/** Devices count a repeat as one more step. */
export function deviceStepCount(blocks: Block<unknown>[]): number {
  return sumBy(blocks, ({ times, steps }) => steps.length + (times > 1 ? 1 : 0));
}
