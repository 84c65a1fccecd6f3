import { totalSec } from './intensity';
import { renderNote } from './note-figures';
import { plannedStress } from './planned-stress';
import { roleOf } from './step-groups';
import { shownInterval } from './targets';
import type { Calibration, PrescribedWorkout, WorkoutDesign } from './workout';

/** Works a design out for one rider. Any other fields, such as an id or a date, are kept. */
export function prescribe<Design extends WorkoutDesign>(
  design: Design,
  calibration: Calibration,
): Design & PrescribedWorkout {
  const intervals = design.steps.map((step) => shownInterval(step, calibration));
  const figures = {
    ...design,
    steps: design.steps.map((step, index) => ({ ...step, role: roleOf(design, index) })),
    calibration,
    intervals,
    plannedTss: plannedStress(intervals),
    plannedSec: totalSec(intervals),
  };
  return { ...figures, note: renderNote(figures) };
}
