// A note holds no figures of its own. They are filled in here, from the workout as the rider now sees it.
import { feelOf } from './feel';
import { hardestStep, longestStep, mainStep, workSec } from './intensity';
import { absoluteTarget, basisFor, isWork, TARGET_PCT } from './targets';
import type { PrescribedWorkout, Step } from './workout';

type Figures = Omit<PrescribedWorkout, 'note'>;

/** FTP is detected from a ride's best 20 minutes, so a shorter test has to be entered by hand. */
export const FULL_TEST_SEC = 20 * 60;

function targetText(step: Step, { steps, intervals, calibration }: Figures): string {
  const { targetLowPct, targetHighPct, basis } = intervals[steps.indexOf(step)];
  const threshold = calibration.ftpW ?? calibration.thresholdHr ?? 0;
  const [low, high] = [targetLowPct, targetHighPct].map((pct) => absoluteTarget(pct, threshold));
  if (basis === 'hr') return feelOf(step, basis) ?? `${low}–${high} bpm`;
  return targetHighPct === TARGET_PCT.max ? `${low} W or more` : `${low}–${high} W`;
}

function easyStep(steps: Step[]): Step {
  return longestStep(steps.every(isWork) ? steps : steps.filter((step) => !isWork(step)));
}

function testResultText({ steps, calibration }: Figures): string {
  if (basisFor(calibration) === 'hr') {
    return 'Afterwards, enter your average heart rate for its second half as your threshold.';
  }
  return workSec(steps) >= FULL_TEST_SEC
    ? "If it shows a higher FTP, you'll be offered the new figure."
    : 'Afterwards, enter nine tenths of its average power as your FTP.';
}

const PLACEHOLDERS: Record<string, (workout: Figures) => string> = {
  '{main}': (workout) => targetText(mainStep(workout.steps), workout),
  '{peak}': (workout) => targetText(hardestStep(workout.steps), workout),
  '{easy}': (workout) => targetText(easyStep(workout.steps), workout),
  '{work}': ({ steps }) => `${Number((workSec(steps) / 60).toFixed(2))} min`,
  '{load}': ({ plannedTss }) => `${plannedTss} TSS`,
  '{result}': testResultText,
};

export function renderNote(workout: Figures): string {
  return workout.noteTemplate.replace(/\{\w+\}/g, (name) => PLACEHOLDERS[name]?.(workout) ?? name);
}
