// A note holds no figures of its own. They are filled in here, from the workout as the rider now sees it.
import { feelOf } from './feel';
import { cruisingStep, hardestStep, mainStep, workSec } from './intensity';
import { absoluteTarget, basisFor, TARGET_PCT } from './targets';
import type { PrescribedWorkout, Step, WorkoutDesign } from './workout';

type Figures = Omit<PrescribedWorkout, 'note'>;

/** FTP is detected from a ride's best 20 minutes, so a shorter test has to be entered by hand. */
export const FULL_TEST_SEC = 20 * 60;

function targetText(step: Step, { steps, intervals, calibration }: Figures): string {
  const { targetLowPct, targetHighPct, basis } = intervals[steps.indexOf(step)];
  const threshold = calibration.ftpW ?? calibration.thresholdHr ?? 0;
  const [low, high] = [targetLowPct, targetHighPct].map((pct) => absoluteTarget(pct, threshold));
  if (basis === 'hr') return feelOf(step, basis) ?? `${low}–${high} bpm`;
  return targetHighPct === TARGET_PCT.max ? `full effort (never under ${low} W)` : `${low}–${high} W`;
}

export function isShortTest({ family, steps }: Pick<WorkoutDesign, 'family' | 'steps'>): boolean {
  return family === 'test' && workSec(steps) < FULL_TEST_SEC;
}

function testResultText(test: Figures): string {
  if (basisFor(test.calibration) === 'hr') {
    return "Afterwards, enter the effort's average heart rate as your threshold.";
  }
  return isShortTest(test)
    ? 'Afterwards, enter nine tenths of its average power as your FTP.'
    : "If it shows a higher FTP, you'll be offered the new figure.";
}

const PLACEHOLDERS: Record<string, (workout: Figures) => string> = {
  '{main}': (workout) => targetText(mainStep(workout.steps), workout),
  '{peak}': (workout) => targetText(hardestStep(workout.steps), workout),
  '{easy}': (workout) => targetText(cruisingStep(workout.steps), workout),
  '{work}': ({ steps }) => `${Number((workSec(steps) / 60).toFixed(2))} min`,
  '{load}': ({ plannedTss }) => `${plannedTss} TSS`,
  '{result}': testResultText,
};

export function renderNote(workout: Figures): string {
  return workout.noteTemplate.replace(/\{\w+\}/g, (name) => PLACEHOLDERS[name]?.(workout) ?? name);
}
