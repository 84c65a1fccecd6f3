// A note holds no figures of its own. They are filled in here, from the workout as the rider now sees it.
import { maxBy } from 'es-toolkit';

import { feelOf } from '../plan/feel';
import { cruisingStep, mainStep, workSec } from '../plan/intensity';
import type { Persona, Topic } from '../plan/personas/persona';
import { absoluteTarget, stepMidpoint } from '../plan/targets';
import type { PrescribedWorkout, Recipe, Step } from '../plan/workout';
import { FOOD_FROM_MINUTES, FULL_TEST_SEC } from './build';

export type NotedWorkout = PrescribedWorkout & { recipe: Recipe };

/** One for each workout of a beginner's first fortnight. */
export const BASICS = [
  'First, your saddle: at the bottom of the stroke your knee should be just slightly bent.',
  'Gears are there to keep your legs turning at about 85–95 rpm, so shift before a hill, not on it.',
  'Easy means that you could talk in whole sentences. Most new riders go too hard.',
  'Take a few sips every quarter of an hour, even on a short ride.',
  'Brake before a corner, and look where you want to go.',
  'You get fitter on the days off, so take them, and have a meal soon after riding.',
  'Carry a spare tube, levers and a pump, and try using them once at home.',
  'Tired legs are normal. Sharp pain, or pain in your chest, means stop.',
];

function targetText(step: Step, { steps, intervals, calibration }: PrescribedWorkout): string {
  if (step.allOutSec) return 'full effort';
  const { targetLowPct, targetHighPct, basis } = intervals[steps.indexOf(step)];
  const threshold = calibration.ftpW ?? calibration.thresholdHr ?? 0;
  const [low, high] = [targetLowPct, targetHighPct].map((pct) => absoluteTarget(pct, threshold));
  return feelOf(step, calibration) ?? `${low}–${high} ${basis === 'hr' ? 'bpm' : 'W'}`;
}

function testResultText({ calibration, steps }: PrescribedWorkout): string {
  if (calibration.ftpW === null) return "The effort's average heart rate shows your threshold.";
  return workSec(steps) < FULL_TEST_SEC
    ? 'Your FTP is about nine tenths of its average power.'
    : "If it shows a different FTP, you'll be offered the new figure.";
}

const PLACEHOLDERS: Record<string, (workout: PrescribedWorkout) => string> = {
  '{main}': (workout) => targetText(mainStep(workout.steps), workout),
  '{easy}': (workout) => targetText(cruisingStep(workout.steps), workout),
  '{peak}'(workout) {
    const efforts = workout.steps.filter(({ role }) => role === 'effort');
    return targetText(maxBy(efforts, stepMidpoint) ?? mainStep(workout.steps), workout);
  },
  '{cadence}'({ steps }) {
    const { cadence } = steps.findLast((step) => step.role === 'effort' && step.cadence) ?? {};
    return cadence ? `${cadence.low}–${cadence.high} rpm` : 'a cadence that suits you';
  },
  '{work}': ({ steps }) => `${Number((workSec(steps) / 60).toFixed(2))} min`.replace('.5 ', '½ '),
  '{load}': ({ plannedTss }) => `${plannedTss} TSS`,
  '{result}': testResultText,
};

/** Grams of carbohydrate an hour. A rider burns too little to use more grams than half their watts. */
export function carbsOf({ recipe, calibration, steps }: NotedWorkout): number {
  if (recipe.minutes < FOOD_FROM_MINUTES) return 0;
  const watts =
    ((calibration.ftpW ?? Infinity) * calibration.factor * stepMidpoint(cruisingStep(steps))) / 100;
  return Math.min(recipe.carbsG ?? (recipe.minutes < 120 ? 30 : 60), 10 * Math.floor(watts / 21));
}

export function topicOf({ family, steps }: PrescribedWorkout): Topic {
  return family === 'long_ride' && workSec(steps) > 0 ? 'late_efforts' : family;
}

/** The first of `choices`, counting from `turn`, that has not been heard. */
export function unheard(
  choices: string[],
  turn: number,
  isHeard: (choice: string) => boolean,
): string | undefined {
  for (let place = turn; place < turn + choices.length; place++)
    if (!isHeard(choices[place % choices.length])) return choices[place % choices.length];
  return undefined;
}

/** `parts` are a topic's note and any others. `last` is the title of the workout before it in its zone. */
export function renderNote(parts: string[], workout: NotedWorkout, last = ''): string {
  const carbsG = carbsOf(workout);
  const note = parts
    .join(' ')
    .replace(/\{\w+\}/g, (name) => (name === '{last}' ? last : (PLACEHOLDERS[name]?.(workout) ?? name)));
  return carbsG > 0 ? `${note} Eat about ${carbsG} g of carbohydrate an hour.` : note;
}

/** For a workout that is only on offer. */
export function plainNote(workout: NotedWorkout, { notes }: Persona): string {
  return renderNote([notes[topicOf(workout)][0]], workout);
}
