import type { Plan, PlanChange, PlanWeek } from '@/contract/plans';
import type { Today } from '@/contract/today';
import type { Alternative, Workout } from '@/contract/workouts';
import { plusDays } from '@/domain/calendar';
import { prescribe } from '@/domain/plan/prescribe';

import { aSubscription, TODAY } from './account';
import { repeats, step } from './scoring';

const CALIBRATION = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1 };

export function idOf(serial: number) {
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

/** Targets, length and load follow from `steps` and `calibration`. */
export function aWorkout(changes: Partial<Workout> = {}): Workout {
  const { family, steps } = repeats('threshold', 3, step(720, 95, 105), 420);
  const design = {
    title: 'Threshold 3 × 12',
    family,
    steps,
    isKey: true,
    noteTemplate: 'Start steady.',
    ...changes,
  };
  const { noteTemplate, ...session } = prescribe(design, changes.calibration ?? CALIBRATION);
  return {
    id: idOf(1),
    date: TODAY,
    isTest: false,
    status: 'planned',
    skipReason: null,
    movedFrom: null,
    madeUpOn: null,
    ride: null,
    ...session,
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
  const { date, status, skipReason, movedFrom, madeUpOn, ride, ...alternative } = aWorkout(changes);
  return alternative;
}

function aWeek(index: number): PlanWeek {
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

export function aPlanHead(changes: Partial<Today['plan']> = {}): Today['plan'] {
  return {
    status: 'active',
    failure: null,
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
    isUndone: false,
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
    subscription: aSubscription(),
    ...changes,
  };
}
