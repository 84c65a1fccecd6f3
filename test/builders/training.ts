import { omit } from 'es-toolkit';

import type { Plan, PlanChange } from '@/contract/plans';
import type { Today } from '@/contract/today';
import type { ActionResult, Alternative, ShownEffect, Workout } from '@/contract/workouts';
import { plusDays } from '@/domain/calendar';
import { prescribe } from '@/domain/plan/prescribe';

import { aSubscription, TODAY } from './account';
import { anEvent } from './events';
import { step } from './scoring';

const CALIBRATION = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1 };

export function idOf(serial: number) {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

const THRESHOLD_3_X_12 = [
  step(900, 50, 70, 'warm_up'),
  { times: 3, parts: [step(720, 95, 105)], rest: step(420, 40, 60, 'recovery') },
  step(600, 40, 60, 'cool_down'),
];

/** Targets, length and load follow from `calibration`, and from `structure` or `steps`. */
export function aWorkout(changes: Partial<Workout> = {}): Workout {
  const { title = 'Threshold 3 × 12', family = 'threshold', calibration = CALIBRATION } = changes;
  const structure = changes.structure ?? changes.steps ?? THRESHOLD_3_X_12;
  const { difficulty, ...prescription } = prescribe({ title, family, structure }, calibration);
  return {
    id: idOf(1),
    date: TODAY,
    ...prescription,
    note: 'Start steady.',
    carbsG: 0,
    isTest: false,
    isKey: true,
    progression: null,
    personaId: 'data',
    status: 'planned',
    skipReason: null,
    isMakeUp: false,
    movedFrom: null,
    madeUpOn: null,
    choices: [],
    ride: null,
    ...changes,
  };
}

export function anEasyRide(changes: Partial<Workout> = {}): Workout {
  return aWorkout({
    title: 'Steady hour',
    family: 'endurance',
    steps: [step(3600, 55, 75)],
    isKey: false,
    ...changes,
  });
}

export function anAlternative(changes: Partial<Alternative>): Alternative {
  return omit(aWorkout(changes), [
    'date',
    'isKey',
    'progression',
    'personaId',
    'status',
    'skipReason',
    'isMakeUp',
    'movedFrom',
    'madeUpOn',
    'choices',
    'ride',
  ]);
}

export function anActionResult(changes: Partial<ActionResult> = {}): ActionResult {
  return {
    changeId: idOf(101),
    warnings: [],
    effects: [],
    week: { beforeSec: 18_000, afterSec: 18_000 },
    ...changes,
  };
}

export function anEffect(changes: Partial<ShownEffect> = {}): ShownEffect {
  return {
    date: TODAY,
    before: { title: 'Threshold 3 × 12', sec: 4500, zone: 'threshold', isHard: true },
    after: { title: 'Recovery spin', sec: 2700, zone: 'endurance', isHard: false },
    headline: 'Thursday becomes easy',
    detail: 'Threshold 3 × 12 → Recovery spin',
    ...changes,
  };
}

function aWeek(index: number): Plan['weeks'][number] {
  return {
    monday: plusDays('2027-04-12', 7 * index),
    phase: (['base', 'build', 'peak', 'taper'] as const)[Math.floor(index / 3)],
    isRecovery: index === 3,
    plannedTss: 300,
    completedTss: index < 4 ? 280 : 0,
    easySec: 14_400,
    moderateSec: 1800,
    hardSec: 1800,
  };
}

export function aGoalEvent() {
  return anEvent({
    name: 'Three Valleys Sportive',
    date: '2027-06-20',
    priority: 'A',
    type: 'sportive',
    raceFormat: null,
  });
}

export function aPlanHead(changes: Partial<Today['plan']> = {}): Today['plan'] {
  return {
    status: 'active',
    failure: null,
    requestedAt: '2027-04-12T08:00:00.000Z',
    coach: 'built_in',
    isInForce: true,
    start: '2027-04-12',
    end: '2027-06-20',
    version: 1,
    goal: {
      kind: 'event',
      eventName: 'Three Valleys Sportive',
      eventDate: '2027-06-20',
      eventType: 'sportive',
    },
    personaId: 'data',
    ...changes,
  };
}

/** In its fifth week of ten, with a workout today and another on Saturday. */
export function aPlan(changes: Partial<Plan> = {}): Plan {
  return {
    ...aPlanHead(),
    writtenBy: 'built_in',
    assumedCtl: 40,
    completedTss: 1120,
    plannedTss: 3000,
    tradeOffs: [],
    weeks: Array.from({ length: 10 }, (_, index) => aWeek(index)),
    timeOff: [],
    workouts: [aWorkout(), anEasyRide({ id: idOf(2), date: plusDays(TODAY, 2) })],
    ...changes,
  };
}

export function aPlanChange(changes: Partial<PlanChange> = {}): PlanChange {
  return {
    id: idOf(101),
    madeOn: TODAY,
    madeBy: 'coach',
    title: 'Targets raised by 3%',
    cause: 'You scored over 90 three times.',
    before: 'Threshold at 250 W',
    after: 'Threshold at 258 W',
    canUndo: true,
    effects: [],
    ...changes,
  };
}

export function aToday(changes: Partial<Today> = {}): Today {
  return {
    date: TODAY,
    plan: aPlanHead(),
    planSummary: null,
    workouts: [aWorkout()],
    nextWorkout: null,
    timeOff: null,
    latestChange: null,
    legs: null,
    offers: [],
    fitness: {
      ctl: 47.2,
      atl: 54.8,
      tsb: -4.3,
      isCalibrating: false,
      reading: 'Fresh enough for hard work.',
    },
    latestRide: null,
    detectedFtp: null,
    celebrations: [],
    reconnect: [],
    missingFrom: [],
    events: [aGoalEvent()],
    nextBlock: null,
    subscription: aSubscription(),
    ...changes,
  };
}
