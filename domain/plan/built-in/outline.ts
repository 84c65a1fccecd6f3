// The season's weeks and blocks. They follow from its first and last day, so a replan finds the same ones.
import { daysBetween, mondayOf, plusDays } from '@/domain/calendar';

import type { OutlineWeek, Phase, PlanBrief } from '../coach';
import { comebacksFrom, covers } from './comebacks';
import { minutesOf } from './totals';

export interface SeasonWeek extends OutlineWeek {
  index: number;
  /** Counted from 0. A block is its loading weeks and the recovery week after them. */
  block: number;
  weekInBlock: number;
  blockWeeks: number;
  /** From 0 to 1. It climbs through each block, and each block starts above the start of the last. */
  progress: number;
  /** How far its load goes from merely holding fitness (0) to all that time and safety allow (1). */
  fullness: number;
  /** One week in each block gives the supporting sessions their turn. */
  isOffWeek: boolean;
  hasEvent: boolean;
}

export const TAPER_DAYS = { short: 7, long: 14 } as const;

/** Thursday, counted from Monday: whatever holds it holds most of the week. */
const MIDWEEK = 3;
const MOST_BLOCK_WEEKS = 4;
const MOST_LEAD_IN_DAYS = 3;
const LONG_TAPER_FROM_MINUTES = 6 * 60;
const TWO_CYCLES_FROM_BLOCKS = 9;
const PROGRESS = { perWeek: 0.15, mostPerBlock: 0.45, atLastBlock: 0.7 } as const;
/** Load is full by the last block, and by the middle of a long season; within a block it still rises week by week. */
const FULLNESS = { firstWeek: 0.2, topOfFirstBlock: 0.5, leastPerBlock: 0.125, perWeek: 0.15 } as const;
const LOADING_PHASES = ['base', 'build', 'peak'] as const;

/** The days before an event that are eased; none for a focus. */
export function taperDays({ goal, availability }: PlanBrief): number {
  if (goal.kind === 'focus') return 0;
  return minutesOf(availability) >= LONG_TAPER_FROM_MINUTES ? TAPER_DAYS.long : TAPER_DAYS.short;
}

/**
 * As few blocks as possible. The first and last may hold part-weeks, so short blocks go in between. But a taper
 * that `startsGently` opens with what is nearly one more loading week, so then the last block is a short one.
 */
function blockLengths(weeks: number, firstWeekDays: number, startsGently: boolean): number[] {
  // Splitting here would put a recovery week barely a week into a short season.
  if (weeks <= MOST_BLOCK_WEEKS + Number(firstWeekDays === 1)) return [weeks];
  const blocks = Math.ceil((weeks + Number(startsGently)) / MOST_BLOCK_WEEKS);
  const [longest, ...others] = Array.from({ length: blocks }, (_, block) =>
    Math.ceil((weeks - block) / blocks),
  );
  return [longest, ...(startsGently ? others : others.reverse())];
}

/** A long season goes through base and build twice. */
function blockPhase(block: number, blocks: number): Phase {
  if (block === blocks - 1) return 'peak';
  const cycles = blocks >= TWO_CYCLES_FROM_BLOCKS ? 2 : 1;
  return (((block + 0.5) * cycles) / (blocks - 1)) % 1 < 0.5 ? 'base' : 'build';
}

type Place = Pick<SeasonWeek, 'block' | 'weekInBlock' | 'blockWeeks'>;

function progressAt({ block, weekInBlock }: Place, blocks: number): number {
  const perBlock = Math.min(PROGRESS.mostPerBlock, PROGRESS.atLastBlock / (blocks - 1));
  return Math.min(1, block * perBlock + weekInBlock * PROGRESS.perWeek);
}

function fullnessAt({ block, weekInBlock, blockWeeks }: Place, blocks: number): number {
  const perBlock = Math.max(FULLNESS.leastPerBlock, (1 - FULLNESS.topOfFirstBlock) / Math.max(1, blocks - 1));
  const top = blocks === 1 ? 1 : Math.min(1, FULLNESS.topOfFirstBlock + block * perBlock);
  // A taper may cut into the last block's last week, so that block tops out a week sooner.
  const topWeek = blockWeeks - (block === blocks - 1 ? 3 : 2);
  const fullness = top - FULLNESS.perWeek * Math.max(0, topWeek - weekInBlock);
  return block === 0 && weekInBlock === 0 ? FULLNESS.firstWeek : fullness;
}

export function seasonWeeks(brief: PlanBrief): SeasonWeek[] {
  const firstMonday = mondayOf(brief.start);
  const lastDay = daysBetween(firstMonday, brief.end);
  const weekCount = Math.floor(lastDay / 7) + 1;
  const firstWeekDays = 7 - daysBetween(firstMonday, brief.start);
  const hasLeadIn = firstWeekDays <= MOST_LEAD_IN_DAYS;
  const isEvent = brief.goal.kind === 'event';
  // A week belongs to an event's taper when most of its days do. A focus plan winds down in its last part-week.
  const blockedWeeks = Math.max(
    0,
    Math.floor((isEvent ? lastDay - taperDays(brief) + MIDWEEK : lastDay + 1) / 7),
  );
  const startsGently = isEvent && lastDay - TAPER_DAYS.short >= 7 * (blockedWeeks + 1);
  // The taper takes the place of the last block's recovery week.
  const lengths = blockLengths(blockedWeeks + Number(isEvent), firstWeekDays, startsGently);
  const blocks = lengths.length;
  const places = lengths.flatMap((blockWeeks, block) =>
    Array.from({ length: blockWeeks }, (_, weekInBlock) => ({ block, weekInBlock, blockWeeks })),
  );
  const { lightWeeks } = comebacksFrom(brief.timeOff);
  const loadingPhase = (index: number): Phase =>
    blocks >= LOADING_PHASES.length
      ? blockPhase(places[index].block, blocks)
      : LOADING_PHASES[Math.floor((LOADING_PHASES.length * (index + 0.5)) / blockedWeeks)];

  return Array.from({ length: weekCount }, (_, index) => {
    const isTaper = index >= blockedWeeks;
    // The way back from a long break is light already, so it takes the place of a recovery week.
    const isComeback = lightWeeks.some((week) => covers(week, plusDays(firstMonday, 7 * index + MIDWEEK)));
    const place = isTaper ? { block: blocks, weekInBlock: 0, blockWeeks: 1 } : places[index];
    return {
      ...place,
      index,
      monday: plusDays(firstMonday, 7 * index),
      phase: isTaper ? 'taper' : loadingPhase(index),
      isRecovery: !isTaper && !isComeback && place.weekInBlock === place.blockWeeks - 1,
      progress: progressAt(place, blocks),
      fullness: fullnessAt(place, blocks),
      isOffWeek: place.weekInBlock === (place.block === 0 && hasLeadIn ? 2 : 1),
      hasEvent: isEvent && index === weekCount - 1,
    };
  });
}
