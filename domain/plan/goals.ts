// What each goal rides in each phase.
import type { Focus, Goal, RaceFormat } from '../rider';
import type { Persona } from './personas';
import type { TrainingZone, WorkoutFamily } from './workout';

/**
 * One list for each of a week's hard workouts, the most important first. Loading weeks go round each list in turn.
 * An entry is a family, or one of the persona's picks.
 */
type Menu = (WorkoutFamily | keyof Persona['picks'])[][];

export interface GoalTable {
  name: string;
  base: Menu;
  build: Menu;
  /** Where it differs from the build. */
  peak?: Menu;
  /** The zone that gets the week's longest hard day, where that isn't threshold. */
  roomiest?: TrainingZone;
  /** What the long ride ends with. With `steady`, it is the week's most important workout. */
  lateEfforts?: 'steady' | 'attacks';
}

const THRESHOLD: Omit<GoalTable, 'name'> = {
  base: [['staple'], ['threshold']],
  build: [['threshold', 'over_unders'], ['staple', 'threshold'], ['extra']],
};

const GOALS: Record<Focus | RaceFormat, GoalTable> = {
  ftp: { name: 'FTP', ...THRESHOLD },
  time_trial: { name: 'Time trial', ...THRESHOLD },
  climbing: {
    name: 'Climbing',
    base: [['hills'], ['climbing']],
    build: [['climbing'], ['hills'], ['extra']],
  },
  hill_climb: {
    name: 'Hill climb',
    base: [['hills'], ['climbing']],
    build: [['hill_repeats', 'climbing'], ['climbing', 'hill_repeats'], ['extra']],
    peak: [['hill_repeats', 'hill_repeats', 'vo2_long'], ['anaerobic', 'climbing'], ['steady']],
  },
  endurance: {
    name: 'Endurance',
    base: [['steady'], ['hills']],
    build: [['steady'], ['climbing', 'hills', 'over_unders', 'hills']],
    roomiest: 'sweet_spot',
    lateEfforts: 'steady',
  },
  sprint: {
    name: 'Sprint',
    base: [['sprints'], ['staple']],
    build: [['sprints'], ['staple', 'sprints', 'staple', 'anaerobic'], ['steady']],
    roomiest: 'sprint',
  },
  criterium: {
    name: 'Criterium',
    base: [['staple'], ['threshold']],
    build: [['anaerobic', 'vo2_short', 'sprints'], ['vo2_short', 'over_unders', 'anaerobic'], ['steady']],
  },
  road: {
    name: 'Road race',
    base: [['staple'], ['threshold']],
    build: [
      ['over_unders', 'vo2_long'],
      ['vo2_long', 'over_unders'],
    ],
    peak: [
      ['over_unders', 'vo2_long'],
      ['vo2_long', 'race_simulation'],
    ],
    lateEfforts: 'attacks',
  },
};

/** A longer hill climb is ridden at threshold, like any climb. */
const SHORT_CLIMB_SEC = 8 * 60;

/** `movingSec` is how long the goal's event should take, where that is known. */
export function goalTable(goal: Goal, movingSec: number | null = null): GoalTable {
  if (goal.kind === 'focus') return GOALS[goal.focus];
  if (goal.eventType !== 'race') return GOALS.endurance;
  const isLongClimb = goal.raceFormat === 'hill_climb' && (movingSec ?? 0) >= SHORT_CLIMB_SEC;
  return isLongClimb ? GOALS.climbing : GOALS[goal.raceFormat ?? 'road'];
}
