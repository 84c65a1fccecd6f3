// Turns a recipe into a workout's title and structure, exactly as long as the recipe says.
import { clamp } from 'es-toolkit';

import { isHard, totalSec } from '../plan/intensity';
import { prescribe } from '../plan/prescribe';
import { LEAST_COOL_DOWN_SEC, LEAST_WARM_UP_SEC } from '../plan/safety';
import {
  type Calibration,
  FAMILY_ZONES,
  type IntervalSet,
  type Part,
  type PrescribedWorkout,
  type Recipe,
  type Step,
  stepsOf,
  type WorkoutDesign,
} from '../plan/workout';
import { INTERVAL_FAMILIES, type IntervalFamily, isIntervalFamily, setParts } from './interval-families';
import {
  buildingWarmUp,
  CADENCE,
  coolDown,
  cued,
  EASY_PCT,
  easyStep,
  easyWarmUp,
  effortStep,
  recoveryStep,
  repeat,
  sprintStep,
  steadySteps,
} from './steps';

type Built = Omit<WorkoutDesign, 'family'>;

export const FOOD_FROM_MINUTES = 90;
/** FTP is read from a ride's best 20 minutes, so a shorter test's result has to be entered by hand. */
export const FULL_TEST_SEC = 20 * 60;
export const WARM_UP_AND_COOL_DOWN_SEC = LEAST_WARM_UP_SEC + LEAST_COOL_DOWN_SEC;
/** What a long ride's late efforts are like. */
export const LATE_EFFORTS = { steady: 0, climbs: 1, attacks: 2 } as const;
export const TEST_WITH_SPRINTS = 1;

export function partsSec(parts: Part[]): number {
  return totalSec(stepsOf(parts));
}

const wholeFives = (sec: number): number => 300 * Math.floor(sec / 300);

/** A few stretches that differ from the cruising pace, spread through `sec`. */
function withStretches(sec: number, stretch: Step): Part[] {
  const times = clamp(Math.floor(sec / (3 * stretch.sec)), 1, 6);
  const gapSec = Math.min(3000, 60 * Math.floor((sec / times - stretch.sec) / 60));
  if (gapSec < 60) return steadySteps(sec);
  const round = [...steadySteps(gapSec), stretch];
  return [...repeat(times, round), ...steadySteps(sec - times * (gapSec + stretch.sec))];
}

const EASY_PATTERNS: { title: string; longTitle: string; parts(sec: number): Part[] }[] = [
  { title: 'Steady endurance', longTitle: 'Long ride', parts: steadySteps },
  {
    title: 'Rolling endurance',
    longTitle: 'Rolling long ride',
    parts: (sec) =>
      withStretches(sec, easyStep('steady', sec > 5400 ? 600 : 240, EASY_PCT.brisk, { label: 'Brisk' })),
  },
  {
    title: 'Rising endurance',
    longTitle: 'Long ride, brisk finish',
    parts(sec) {
      const briskSec = wholeFives(sec / 3) || sec / 2;
      return [...steadySteps(sec - briskSec), ...steadySteps(briskSec, EASY_PCT.brisk)];
    },
  },
  {
    title: 'Endurance with spin-ups',
    longTitle: 'Long ride with spin-ups',
    parts(sec) {
      const details = cued('Spin-up', 'A lighter gear and faster legs, without bouncing.', CADENCE.spinning);
      return withStretches(sec, easyStep('steady', 120, 70, details));
    },
  },
];

export const EASY_VARIANTS = EASY_PATTERNS.length;

function easyRide({ family, minutes, variant = 0 }: Recipe): Built {
  const { title, longTitle, parts } = EASY_PATTERNS[variant % EASY_VARIANTS];
  const isLong = family === 'long_ride' && minutes >= FOOD_FROM_MINUTES;
  const warmUpSec = 60 * (isLong ? 15 : minutes < 45 ? 5 : 10);
  const coolDownSec = (isLong ? 2 : 1) * LEAST_COOL_DOWN_SEC;
  const riding = parts(minutes * 60 - warmUpSec - coolDownSec);
  return {
    title: isLong ? longTitle : title,
    structure: [easyWarmUp(warmUpSec), ...riding, coolDown(coolDownSec)],
  };
}

export function lateEfforts({ repeats, effortSec, restSec, pct }: IntervalSet, variant = 0): Part[] {
  const details = [
    { cue: 'Lift the pace on tired legs, and keep it smooth.' },
    { label: 'Climb', cadence: CADENCE.climbing, cue: "Ride it as you will the event's climbs." },
    cued('Attack', 'Go hard, as the winning move will.'),
  ][variant];
  const rest = easyStep('recovery', restSec, EASY_PCT.warmUp);
  return repeat(repeats, [effortStep(effortSec, pct, details)], rest);
}

function longRide({ minutes, variant = 0 }: Recipe, set: IntervalSet): Built {
  const efforts = lateEfforts(set, variant);
  const isHardRide = isHard({ family: 'long_ride', steps: stepsOf(efforts) });
  const warmUp = isHardRide ? buildingWarmUp(10, 110) : [easyWarmUp(LEAST_WARM_UP_SEC)];
  const ending = [...efforts, coolDown(2 * LEAST_COOL_DOWN_SEC)];
  return {
    title: `Long ride, late ${['efforts', 'climbs', 'attacks'][variant]}`,
    structure: [...warmUp, ...steadySteps(minutes * 60 - LEAST_WARM_UP_SEC - partsSec(ending)), ...ending],
  };
}

/** Spare time goes to the warm-up, then to easy riding, most of it afterwards, since efforts need fresh legs. */
function around(main: Part[], { family, minutes }: Recipe): Part[] {
  const spareSec = minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC - partsSec(main);
  const warmUpMinutes = spareSec >= 300 ? 15 : 10;
  const leftSec = spareSec - (warmUpMinutes - 10) * 60;
  const easySec = leftSec < 600 ? 0 : wholeFives(leftSec);
  const beforeSec = easySec < 2700 || family === 'test' ? 0 : Math.min(1800, wholeFives(easySec / 3));
  // Openers are taken from another zone than the workout's own, so as not to use up its limit.
  const openerPct = FAMILY_ZONES[family] === 'threshold' ? 110 : 100;
  const isGentle = family === 'tempo' || family === 'openers';
  return [
    ...(isGentle ? [easyWarmUp(warmUpMinutes * 60)] : buildingWarmUp(warmUpMinutes, openerPct)),
    ...steadySteps(beforeSec),
    ...main,
    ...steadySteps(easySec - beforeSec),
    coolDown(LEAST_COOL_DOWN_SEC + leftSec - easySec),
  ];
}

function intervals(recipe: Recipe, family: IntervalFamily, set: IntervalSet): Built {
  return {
    title: INTERVAL_FAMILIES[family].title(set, recipe.variant ?? 0),
    structure: around(setParts(family, set, recipe.variant), recipe),
  };
}

function test(recipe: Recipe): Built {
  const roomSec = recipe.minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC;
  const details = cued('Test effort', 'Start a little under what you think you can hold, and finish empty.');
  const effort =
    roomSec >= FULL_TEST_SEC ? effortStep(FULL_TEST_SEC, 105, details) : effortStep(480, 111, details);
  const sprint = [sprintStep(15, cued('Test sprint', 'Your very best 15 s.')), recoveryStep(270)];
  const sprints =
    recipe.variant === TEST_WITH_SPRINTS ? Math.min(2, Math.floor((roomSec - effort.sec) / 300)) : 0;
  const name = sprints > 0 ? 'Sprint and threshold test' : 'Threshold test';
  return {
    title: effort.sec < FULL_TEST_SEC ? `${name}, 8 min` : name,
    structure: around([...(sprints > 0 ? repeat(sprints, sprint) : []), effort], recipe),
  };
}

function groupRide({ minutes }: Recipe): Built {
  const riding = steadySteps(minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC, EASY_PCT.group);
  return { title: 'Group ride', structure: [easyWarmUp(LEAST_WARM_UP_SEC), ...riding, coolDown()] };
}

function built(recipe: Recipe): Built {
  const { family, minutes, set } = recipe;
  if (family === 'test') return test(recipe);
  if (family === 'group_ride') return groupRide(recipe);
  if (family === 'recovery')
    return { title: 'Recovery spin', structure: steadySteps(minutes * 60, EASY_PCT.recovery) };
  if (!set) return easyRide(recipe);
  return isIntervalFamily(family) ? intervals(recipe, family, set) : longRide(recipe, set);
}

export function build(recipe: Recipe): WorkoutDesign {
  const { family, minutes, written } = recipe;
  if (written) return { ...written, family };
  const { title, structure } = built(recipe);
  const [first, ...rest] = structure;
  const food = { ...first, cue: 'Start gently. Eat a little every 20 minutes, and drink to thirst.' };
  return { title, family, structure: minutes >= FOOD_FROM_MINUTES ? [food, ...rest] : structure };
}

export function workoutOf(recipe: Recipe, calibration: Calibration): PrescribedWorkout & { recipe: Recipe } {
  const { title, family, structure } = build(recipe);
  return prescribe({ title, family, structure, recipe }, calibration);
}
