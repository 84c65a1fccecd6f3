import { isEqual, omit } from 'es-toolkit';

import { feelOf } from './feel';
import { type Effort, effortOf } from './intensity';
import { stepMidpoint } from './targets';
import {
  type Interval,
  type Part,
  type PrescribedWorkout,
  type Step,
  type StepRole,
  stepsOf,
} from './workout';
import { type Zone, zoneOf } from './zones';

export interface LabelledStep {
  /** Into the workout's `steps` and `intervals`. In a repeat, that of the first time through. */
  index: number;
  role: StepRole;
  label: string;
  zone: Zone;
  /** Set where no sensor can guide the effort, such as "9 out of 10 by feel". Show it in place of beats. */
  feel: string | null;
  step: Step;
  interval: Interval;
}

/** `parts`, ridden `times` times, with `rest` after each time but the last. */
export interface LabelledRepeat {
  /** That of its first step. */
  index: number;
  times: number;
  parts: LabelledPart[];
  rest: LabelledStep | null;
}

export type LabelledPart = LabelledStep | LabelledRepeat;

type Design = Pick<PrescribedWorkout, 'family' | 'steps'>;
type Prescription = Design & Pick<PrescribedWorkout, 'intervals' | 'calibration'>;

const ROLE_LABELS: Partial<Record<StepRole, string>> = {
  warm_up: 'Warm-up',
  recovery: 'Recover',
  cool_down: 'Cool-down',
};

const EFFORT_LABELS: Record<Effort, string> = {
  easy: 'Endurance',
  tempo: 'Tempo',
  sweet_spot: 'Sweet spot',
  threshold: 'Threshold',
  vo2: 'VO2 max',
  anaerobic: 'Anaerobic',
  sprint: 'Sprint',
};

export function stepLabel({ family, steps }: Design, index: number): string {
  const step = steps[index];
  const given = step.label ?? ROLE_LABELS[step.role];
  if (given) return given;
  if (family === 'group_ride') return 'Group ride';
  return zoneOf(stepMidpoint(step)) === 1 ? 'Easy spin' : EFFORT_LABELS[effortOf(step)];
}

/** One entry for each interval, in order. */
export function labelSteps(workout: Prescription): LabelledStep[] {
  return workout.steps.map((step, index) => ({
    index,
    role: step.role,
    label: stepLabel(workout, index),
    zone: zoneOf(stepMidpoint(step)),
    feel: feelOf(step, workout.calibration),
    step,
    interval: workout.intervals[index],
  }));
}

function continues(step: Step, next: Step): boolean {
  const saysNothingNew = !next.cue || next.cue === step.cue;
  return saysNothingNew && isEqual(omit(step, ['sec', 'cue']), omit(next, ['sec', 'cue']));
}

/** Steady riding is split into steps of an hour at most, which a rider reads as one. */
function joinSplitSteps(parts: LabelledPart[]): LabelledPart[] {
  const joined: LabelledPart[] = [];
  for (const next of parts) {
    const last = joined.at(-1);
    if (last && 'step' in last && 'step' in next && continues(last.step, next.step)) {
      const sec = last.step.sec + next.step.sec;
      joined[joined.length - 1] = {
        ...last,
        step: { ...last.step, sec },
        interval: { ...last.interval, sec },
      };
    } else joined.push(next);
  }
  return joined;
}

/** The workout's steps and repeats as the coach wrote them, each with the target that the rider sees. */
export function labelStructure(workout: Prescription & Pick<PrescribedWorkout, 'structure'>): LabelledPart[] {
  const steps = labelSteps(workout);

  function label(parts: Part[], firstIndex: number): LabelledPart[] {
    return parts.flatMap((part, place): LabelledPart | LabelledPart[] => {
      const index = firstIndex + stepsOf(parts.slice(0, place)).length;
      if (!('times' in part)) return steps[index];
      if (part.times === 1) return label(part.parts, index);
      const rest = part.rest ? steps[index + stepsOf(part.parts).length] : null;
      return { index, times: part.times, parts: label(part.parts, index), rest };
    });
  }

  return joinSplitSteps(label(workout.structure, 0));
}
