// Version 1.0's saved replies, brought far enough up to date that a rider who is offline after updating can still train.
import { hashKey, type QueryKey } from '@tanstack/react-query';

import type { Plan } from '@/contract/plans';
import type { ReplyOf } from '@/contract/routes';
import type { Today } from '@/contract/today';
import type { Alternative } from '@/contract/workouts';
import { plusDays } from '@/domain/calendar';
import { difficultyOf, levelOf } from '@/domain/plan/difficulty';
import { stepMidpoint } from '@/domain/plan/targets';
import { FAMILY_ZONES, type Step, type StepRole } from '@/domain/plan/workout';
import { apiQuery } from '@/lib/backend/api-query';

import { fortnightFrom, fortnightsOver } from './fortnights';
import type { StoredQuery } from './trim-cache';

const MONTH_GRID_DAYS = 42;
const TOP_PCT = { recovery: 55, steady: 75, paced: 150 };

function roleOf(step: Step, index: number, { steps, family }: Alternative): StepRole {
  if (stepMidpoint(step) > TOP_PCT.steady && family !== 'group_ride') return 'effort';
  if (steps.length < 3) return 'steady';
  if (index === 0) return 'warm_up';
  if (index === steps.length - 1) return 'cool_down';
  return stepMidpoint(step) > TOP_PCT.recovery ? 'steady' : 'recovery';
}

function upgradeSteps(old: Alternative): Alternative {
  const zone = FAMILY_ZONES[old.family];
  const steps = old.steps.map((step, index) => ({
    ...step,
    role: roleOf(step, index, old),
    allOutSec: stepMidpoint(step) > TOP_PCT.paced ? step.sec : undefined,
  }));
  const level = levelOf(zone, difficultyOf({ ...old, zone, steps }));
  return { ...old, zone, level, steps, structure: steps, carbsG: 0 };
}

function upgradeWorkout(old: Alternative, { personaId }: Today['plan']): object {
  return { ...upgradeSteps(old), personaId, progression: null, isMakeUp: false, choices: [] };
}

function upgradeHead(old: Today['plan']): object {
  return { ...old, coach: 'built_in', requestedAt: `${old.start}T00:00:00Z` };
}

function upgradeToday({ plan, workouts, nextWorkout, ...rest }: Today): object {
  return {
    ...rest,
    latestChange: null,
    legs: null,
    offers: [],
    events: [],
    nextBlock: null,
    plan: upgradeHead(plan),
    workouts: workouts.map((workout) => upgradeWorkout(workout, plan)),
    nextWorkout: nextWorkout && upgradeWorkout(nextWorkout, plan),
  };
}

function splitPlan(plan: Plan): [QueryKey, object][] {
  // Plan shows whole months, which reach past both ends.
  const mondays = fortnightsOver(plusDays(plan.start, -MONTH_GRID_DAYS), plusDays(plan.end, MONTH_GRID_DAYS));
  const fortnights = mondays.map((monday): [QueryKey, object] => {
    const query = fortnightFrom(monday);
    const workouts = plan.workouts
      .filter(({ date }) => query.from <= date && date <= query.to)
      .map((workout) => upgradeWorkout(workout, plan));
    return [apiQuery('getCalendar', { query }).queryKey, { workouts, rides: [], setDays: [], warnings: [] }];
  });
  return [
    [apiQuery('getSeason').queryKey, upgradeHead(plan)],
    [apiQuery('getEvents').queryKey, { events: [] }],
    ...fortnights,
  ];
}

function upgradeReply(key: QueryKey, data: unknown): [QueryKey, unknown][] {
  if (key[0] === 'getPlan') return splitPlan(data as Plan);
  if (key[0] === 'getToday') return [[key, upgradeToday(data as Today)]];
  if (key[0] !== 'getUpcomingAlternatives') return [[key, data]];
  const { workouts } = data as ReplyOf<'getUpcomingAlternatives'>;
  return [
    [
      key,
      { workouts: workouts.map((each) => ({ ...each, alternatives: each.alternatives.map(upgradeSteps) })) },
    ],
  ];
}

export function upgradeQuery(old: StoredQuery): StoredQuery[] {
  return upgradeReply(old.queryKey, old.state.data).map(([queryKey, data]) => ({
    ...old,
    queryKey,
    queryHash: hashKey(queryKey),
    state: { ...old.state, data, isInvalidated: true },
  }));
}
