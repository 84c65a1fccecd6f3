import { feelOf } from './feel';
import { type Effort, effortOf, mainStep } from './intensity';
import { isWork, stepMidpoint } from './targets';
import type { Interval, PrescribedWorkout, Step, StepRole, WorkoutFamily } from './workout';
import { type Zone, zoneOf } from './zones';

export interface LabelledStep {
  /** Into the workout's `steps` and `intervals`. In a repeat, that of the first time through. */
  index: number;
  role: StepRole;
  label: string;
  zone: Zone;
  /** Set where heart rate can't guide the effort, such as "9 out of 10 by feel". Show it in place of beats. */
  feel: string | null;
  step: Step;
  interval: Interval;
}

/** `steps`, ridden `times` times, with `between` after each time but the last. */
export interface StepGroup {
  times: number;
  steps: LabelledStep[];
  between: LabelledStep | null;
}

type Design = Pick<PrescribedWorkout, 'family' | 'steps'>;
type Structure = Design & Pick<PrescribedWorkout, 'intervals'>;

const REPEAT_LENGTHS = [1, 2, 3];

const EFFORT_LABELS: Record<Effort, string> = {
  easy: 'Endurance',
  tempo: 'Tempo',
  sweet_spot: 'Sweet spot',
  threshold: 'Threshold',
  vo2: 'VO2 max',
  anaerobic: 'Anaerobic',
  sprint: 'Sprint',
};

/** Families with their own words for the main effort, and for the surges above it. */
const FAMILY_LABELS: Partial<Record<WorkoutFamily, { main: string; surge?: string }>> = {
  over_unders: { main: 'Under', surge: 'Over' },
  climbing: { main: 'Climb', surge: 'Over the top' },
  race_simulation: { main: 'Hold the gap', surge: 'Attack' },
  openers: { main: 'Opener' },
  test: { main: 'Test effort' },
};

export function roleOf({ steps }: Design, index: number): StepRole {
  if (isWork(steps[index])) return 'effort';
  if (steps.length < 3) return 'steady';
  if (index === 0) return 'warm_up';
  if (index === steps.length - 1) return 'cool_down';
  return zoneOf(stepMidpoint(steps[index])) === 1 ? 'recovery' : 'steady';
}

function workLabel({ family, steps }: Design, step: Step): string {
  const effort = effortOf(step);
  const isSurge = stepMidpoint(step) > stepMidpoint(mainStep(steps));
  const ownWord = effort === 'sprint' ? undefined : FAMILY_LABELS[family]?.[isSurge ? 'surge' : 'main'];
  return ownWord ?? EFFORT_LABELS[effort];
}

export function stepLabel(workout: Design, index: number): string {
  const step = workout.steps[index];
  const role = roleOf(workout, index);
  if (role === 'warm_up') return 'Warm-up';
  if (role === 'cool_down') return 'Cool-down';
  if (role === 'recovery') return 'Recover';
  if (workout.family === 'group_ride') return 'Group ride';
  if (role === 'effort') return workLabel(workout, step);
  return zoneOf(stepMidpoint(step)) === 1 ? 'Easy spin' : EFFORT_LABELS.easy;
}

/** One entry for each interval, in order. */
export function labelSteps(workout: Structure): LabelledStep[] {
  return workout.steps.map((step, index) => {
    const role = roleOf(workout, index);
    const interval = workout.intervals[index];
    return {
      index,
      role,
      label: stepLabel(workout, index),
      zone: zoneOf(stepMidpoint(step)),
      feel: feelOf(step, interval.basis),
      step,
      interval,
    };
  });
}

function isSame({ role, step }: LabelledStep, other: LabelledStep | undefined): boolean {
  return (
    role === other?.role &&
    step.sec === other.step.sec &&
    step.lowPct === other.step.lowPct &&
    step.highPct === other.step.highPct
  );
}

function stepCount({ times, steps, between }: StepGroup): number {
  return times * steps.length + (between ? times - 1 : 0);
}

/** Counts how often the first `length` of `rest` come round. */
function repeatOf(rest: LabelledStep[], length: number, between: LabelledStep | null): StepGroup {
  const group = { times: 1, steps: rest.slice(0, length), between };
  const round = between ? [between, ...group.steps] : group.steps;
  while (round.every((step, offset) => isSame(step, rest[stepCount(group) + offset]))) group.times++;
  return group;
}

/** The repeat that covers the most steps from the start of `rest`, or else its first step alone. */
function leadingGroup(rest: LabelledStep[]): StepGroup {
  const [first] = rest;
  const repeats = REPEAT_LENGTHS.filter((length) => length < rest.length).flatMap((length) => {
    const next = rest[length];
    const isBreather = next.role !== 'effort' && stepMidpoint(next.step) < stepMidpoint(first.step);
    if (isBreather) return repeatOf(rest, length, next);
    return first.role === 'effort' ? repeatOf(rest, length, null) : [];
  });
  return repeats
    .filter(({ times }) => times > 1)
    .reduce((best, group) => (stepCount(group) > stepCount(best) ? group : best), {
      times: 1,
      steps: [first],
      between: null,
    });
}

function asBetween(step: LabelledStep): LabelledStep {
  return { ...step, label: `${step.label} between` };
}

function foldRepeats(steps: LabelledStep[]): StepGroup[] {
  const groups: StepGroup[] = [];
  let rest = steps;
  while (rest.length > 0) {
    const group = leadingGroup(rest);
    groups.push({ ...group, between: group.between && asBetween(group.between) });
    rest = rest.slice(stepCount(group));
  }
  return groups;
}

/** The workout as a rider would write it: repeats are folded up, and steady riding split at the hour is joined. */
export function groupStepsForReading(workout: Structure): StepGroup[] {
  const joined: LabelledStep[] = [];
  for (const next of labelSteps(workout)) {
    const last = joined.at(-1);
    if (
      last?.role === 'steady' &&
      next.role === 'steady' &&
      stepMidpoint(last.step) === stepMidpoint(next.step)
    ) {
      const sec = last.step.sec + next.step.sec;
      joined[joined.length - 1] = {
        ...last,
        step: { ...last.step, sec },
        interval: { ...last.interval, sec },
      };
    } else joined.push(next);
  }
  return foldRepeats(joined);
}
