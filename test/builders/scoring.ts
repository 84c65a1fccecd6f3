import { type Step, type StepRole, stepsOf, type WorkoutFamily } from '@/domain/plan/workout';
import { cleanRide } from '@/domain/ride/clean-ride';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal } from '@/domain/ride/refusal';
import { NO_HR } from '@/domain/ride/samples';
import type { ScoredWorkout } from '@/domain/score/bands';
import { type ScoreInput, scoreRide } from '@/domain/score/score-ride';

export const THRESHOLDS = { ftpW: 200, thresholdHr: 160, maxHr: 180 };

type Ridden = Pick<ScoreInput, 'samples' | 'durationSec'>;
/** Seconds at so many watts. */
export type Block = [sec: number, watts: number, bpm?: number];

export function step(sec: number, lowPct: number, highPct: number, role?: StepRole): Step {
  return { role: role ?? (lowPct + highPct > 150 ? 'effort' : 'steady'), sec, lowPct, highPct };
}

export function set(times: number, effort: Step | Step[], recoverySec: number): Step[] {
  return stepsOf([{ times, parts: [effort].flat(), rest: step(recoverySec, 40, 60, 'recovery') }]);
}

export function workoutOf(family: WorkoutFamily, steps: Step[]): ScoredWorkout {
  return { family, steps, calibration: { ...THRESHOLDS, factor: 1 } };
}

/** A 15-minute warm-up, the efforts or sets with recoveries between them, and a 10-minute cool-down. */
export function repeats(family: WorkoutFamily, times: number, effort: Step | Step[], recoverySec: number) {
  return workoutOf(family, [
    step(900, 50, 70, 'warm_up'),
    ...set(times, effort, recoverySec),
    step(600, 40, 60, 'cool_down'),
  ]);
}

export const HARD_WORKOUTS = {
  'VO2 max': repeats('vo2_long', 5, step(240, 110, 120), 240),
  threshold: repeats('threshold', 5, step(480, 95, 105), 240),
  'sweet spot': repeats('sweet_spot', 5, step(600, 85, 95), 240),
  sprints: repeats('sprints', 10, step(30, 160, 200), 270),
  '30/30s': repeats('vo2_short', 3, set(10, step(30, 120, 130), 30), 240),
};

export function outing(seed: number) {
  return { ...THRESHOLDS, start: new Date('2027-03-02T17:00:00Z'), seed };
}

export function blocksOf({ steps }: ScoredWorkout): Block[] {
  return steps.map(({ sec, lowPct, highPct }) => [sec, ((lowPct + highPct) * THRESHOLDS.ftpW) / 200]);
}

export function riddenAs(blocks: Block[]): Ridden {
  const power = Int16Array.from(blocks.flatMap(([sec, watts]) => Array<number>(sec).fill(watts)));
  const hr = Uint8Array.from(blocks.flatMap(([sec, , bpm = NO_HR]) => Array<number>(sec).fill(bpm)));
  return { samples: { power, hr: hr.some(Boolean) ? hr : null }, durationSec: power.length };
}

export function cleaned(recording: Recording) {
  const ride = cleanRide(recording);
  if (isRefusal(ride)) throw new Error(ride.refusal);
  return ride;
}

export function scoreInput(workout: ScoredWorkout, ridden: Ridden): ScoreInput {
  return { workout, ...ridden, basis: 'power', thresholds: THRESHOLDS, personaId: 'data' };
}

export function scored(workout: ScoredWorkout, ridden: Ridden, changes: Partial<ScoreInput> = {}) {
  const score = scoreRide({ ...scoreInput(workout, ridden), ...changes });
  if (!score) throw new Error('The ride has no score.');
  return score;
}
