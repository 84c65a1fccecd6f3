// What the plan gave up, and why, in sentences for the rider.
import { WEEKDAY_NAMES } from '@/domain/calendar';

import type { PlanBrief } from '../coach';
import { LEVEL_LIMITS } from '../level-limits';
import { isShortTest } from '../note-figures';
import { calendarWeeks } from '../safety/timeline';
import { buildsToDistance } from './aim';
import type { LedgerDay } from './ledger';
import { type RoutineDay, usableMinutes } from './routine';
import { hardMinutesOf, minutesOf } from './totals';

/** Fewer planned days than this say nothing about how far the season builds. */
const LEAST_DAYS_TO_JUDGE = 28;
/** The rider is told when the plan falls under these shares: of their time, of their fitness, and of hard riding. */
const NOTICEABLE = { time: 0.8, fitness: 0.85, hard: 0.15 } as const;

function hoursText(minutes: number): string {
  const hours = Math.round(minutes / 6) / 10;
  return `${hours} ${hours === 1 ? 'hour' : 'hours'}`;
}

function routineTradeOffs({ availability, level }: PlanBrief, routine: RoutineDay[]): string[] {
  const { hoursPerWeek, hardDaysPerWeek } = LEVEL_LIMITS[level];
  const dayOff = availability.find((day) => !routine.some(({ weekday }) => weekday === day.weekday));
  const hardDays = routine.filter(({ role }) => role !== 'easy');
  const sentences = routine
    .filter(({ isGroupRide, role }) => isGroupRide && role === 'easy')
    .map(
      ({ weekday }) =>
        `${WEEKDAY_NAMES[weekday]}'s group ride is planned as an easy ride, because another hard day there wouldn't be safe.`,
    );

  if (dayOff)
    sentences.push(`${WEEKDAY_NAMES[dayOff.weekday]} is kept free, because every week needs a day off.`);
  if (minutesOf(routine) > hoursPerWeek * 60) {
    sentences.push(`Weeks stop at ${hoursPerWeek} hours, the most that is safe at your level.`);
  }
  if (hardDays.every(({ role }) => role === 'group')) {
    const cost =
      hardDays.length < routine.length
        ? 'your own interval sessions stay small'
        : 'no day is left for intervals';
    sentences.push(`Group riding takes up your hard days, so ${cost}.`);
  } else if (hardDays.length === 1 && hardDaysPerWeek > 1 && routine.length > 1) {
    sentences.push(
      'You get one hard day a week, because your other days are needed for recovery or for the long ride.',
    );
  }
  return sentences;
}

function loadTradeOffs(brief: PlanBrief, planned: LedgerDay[]): string[] {
  const weeks = calendarWeeks(planned);
  const biggestWeek = Math.max(...weeks.map(minutesOf));
  const longestRide = Math.max(...planned.map(({ minutes }) => minutes));
  const hardShares = weeks.map((week) => hardMinutesOf(week) / biggestWeek);
  const sentences: string[] = [];

  if (biggestWeek < NOTICEABLE.time * usableMinutes(brief)) {
    sentences.push(
      `Your biggest week is ${hoursText(biggestWeek)}, less than you have, because more would be too much for your present fitness.`,
    );
  } else if (
    planned[LEAST_DAYS_TO_JUDGE - 1].ctlBefore < NOTICEABLE.fitness * brief.fitness.ctl &&
    brief.timeOff.length === 0
  ) {
    sentences.push(
      'Your training days hold less load than your starting fitness figure stands for, so expect it to dip.',
    );
  }
  if (buildsToDistance(brief.goal) && brief.availability.some(({ minutes }) => longestRide < minutes)) {
    sentences.push(
      `Your longest ride is ${hoursText(longestRide)}, because a longer one would leave you too tired.`,
    );
  }
  if (planned.some(({ sessions }) => sessions.some(isShortTest))) {
    sentences.push(
      'Where a full test would be too much for the day or the week, you get a short one, which is less exact.',
    );
  }
  if (brief.personaId === 'polarized' && Math.max(...hardShares) < NOTICEABLE.hard) {
    sentences.push(
      'Hard riding stays well under a fifth of your time, because your hard days can safely hold no more.',
    );
  }
  return sentences;
}

export function tradeOffs(brief: PlanBrief, routine: RoutineDay[], planned: LedgerDay[]): string[] {
  const canJudgeLoad = planned.length >= LEAST_DAYS_TO_JUDGE && minutesOf(planned) > 0;
  return [...routineTradeOffs(brief, routine), ...(canJudgeLoad ? loadTradeOffs(brief, planned) : [])];
}
