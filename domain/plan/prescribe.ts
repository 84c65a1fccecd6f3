import { difficultyOf, levelOf } from './difficulty';
import { totalSec } from './intensity';
import { plannedStress } from './planned-stress';
import { loadBasisFor, shownInterval } from './targets';
import {
  type Calibration,
  FAMILY_ZONES,
  type PrescribedWorkout,
  stepsOf,
  type WorkoutDesign,
} from './workout';

/** Works a design out for one rider. Any other fields, such as an id or a date, are kept. */
export function prescribe<Design extends WorkoutDesign>(
  design: Design,
  rider: Calibration,
): Design & PrescribedWorkout {
  // The group sets a group ride's pace, so a raise or cut doesn't reach it.
  const calibration = design.family === 'group_ride' ? { ...rider, factor: 1 } : rider;
  const steps = stepsOf(design.structure);
  const intervals = steps.map((step) => shownInterval(step, calibration));
  const basis = loadBasisFor(calibration);
  const plannedTss = plannedStress(
    basis === intervals[0].basis ? intervals : steps.map((step) => shownInterval(step, calibration, basis)),
  );
  const zone = FAMILY_ZONES[design.family];
  const difficulty = difficultyOf({ zone, steps, plannedTss });
  return Object.assign({}, design, {
    steps,
    calibration,
    intervals,
    plannedTss,
    plannedSec: totalSec(steps),
    zone,
    difficulty,
    level: levelOf(zone, difficulty),
  });
}
