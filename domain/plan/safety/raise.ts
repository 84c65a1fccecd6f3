import type { Calibration } from '../workout';

const RAISE = 1.03;

/** The rider's targets after the one raise that a new plan leaves room for. */
export function afterOneRaise(calibration: Calibration): Calibration {
  return { ...calibration, factor: calibration.factor * RAISE };
}
