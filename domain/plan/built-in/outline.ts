// The season's weeks and blocks. They follow from its first and last day, so a replan finds the same ones.
import { daysBetween, mondayOf, plusDays } from '@/domain/calendar';

import type { OutlineWeek, Phase, PlanBrief } from '../coach';
import { minutesOf } from './totals';

export interface SeasonWeek extends OutlineWeek {
  index: number;
  /** Counted from 0. A block is its loading weeks and the recovery week after them. */
  block: number;
  weekInBlock: number;
  blockWeeks: number;
  /** From 0 to 1. It climbs through each block, and each block starts above the start of the last. */
  progress: number;
  hasEvent: boolean;
}

const MOST_BLOCK_WEEKS = 4;
const MOST_LEAD_IN_DAYS = 3;
const LONG_TAPER_FROM_MINUTES = 6 * 60;
const TWO_CYCLES_FROM_BLOCKS = 9;
const PROGRESS = { perWeek: 0.15, mostPerBlock: 0.45, atLastBlock: 0.7 } as const;
const LOADING_PHASES = ['base', 'build', 'peak'] as const;

/** The days before an event that are eased; none for a focus. */
export function taperDays({ goal, availability }: PlanBrief): number {
  if (goal.kind === 'focus') return 0;
  return minutesOf(availability) >= LONG_TAPER_FROM_MINUTES ? 14 : 7;
}

/** As few blocks as possible. The first and last may hold part-weeks, so short blocks go in between. */
function blockLengths(weeks: number, daysInFirstWeek: number): number[] {
  // Splitting here would put a recovery week little more than a week into a short season.
  if (weeks === MOST_BLOCK_WEEKS + 1 && daysInFirstWeek <= MOST_LEAD_IN_DAYS) return [weeks];
  const blocks = Math.ceil(weeks / MOST_BLOCK_WEEKS);
  const [longest, ...others] = Array.from({ length: blocks }, (_, block) =>
    Math.ceil((weeks - block) / blocks),
  );
  return [longest, ...others.reverse()];
}

/** A long season goes through base and build twice. */
function blockPhase(block: number, blocks: number): Phase {
  if (block === blocks - 1) return 'peak';
  const cycles = blocks >= TWO_CYCLES_FROM_BLOCKS ? 2 : 1;
  return (((block + 0.5) * cycles) / (blocks - 1)) % 1 < 0.5 ? 'base' : 'build';
}

export function seasonWeeks(brief: PlanBrief): SeasonWeek[] {
  const firstMonday = mondayOf(brief.start);
  const lastDay = daysBetween(firstMonday, brief.end);
  const isEvent = brief.goal.kind === 'event';
  // A week belongs to an event's taper when most of its days do. A focus plan winds down in its last part-week.
  const blockedWeeks = Math.floor((isEvent ? lastDay - taperDays(brief) + 3 : lastDay + 1) / 7);
  // The taper takes the place of the last block's recovery week.
  const lengths = blockLengths(blockedWeeks + (isEvent ? 1 : 0), 7 - daysBetween(firstMonday, brief.start));
  const places = lengths.flatMap((blockWeeks, block) =>
    Array.from({ length: blockWeeks }, (_, weekInBlock) => ({ block, weekInBlock, blockWeeks })),
  );
  const perBlock = Math.min(PROGRESS.mostPerBlock, PROGRESS.atLastBlock / (lengths.length - 1));

  const weekCount = Math.floor(lastDay / 7) + 1;

  return Array.from({ length: weekCount }, (_, index): SeasonWeek => {
    const monday = plusDays(firstMonday, 7 * index);
    if (index >= blockedWeeks) {
      const place = { block: lengths.length, weekInBlock: 0, blockWeeks: 1 };
      return {
        monday,
        index,
        ...place,
        phase: 'taper',
        isRecovery: false,
        progress: 1,
        hasEvent: isEvent && index === weekCount - 1,
      };
    }
    const { block, weekInBlock, blockWeeks } = places[index];
    return {
      monday,
      index,
      ...places[index],
      phase:
        lengths.length >= LOADING_PHASES.length
          ? blockPhase(block, lengths.length)
          : LOADING_PHASES[Math.floor((LOADING_PHASES.length * (index + 0.5)) / blockedWeeks)],
      isRecovery: weekInBlock === blockWeeks - 1,
      progress: Math.min(1, block * perBlock + weekInBlock * PROGRESS.perWeek),
      hasEvent: false,
    };
  });
}
