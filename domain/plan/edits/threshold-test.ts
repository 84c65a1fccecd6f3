import { noteTemplate } from '../notes/note-template';
import { prescribe } from '../prescribe';
import { buildSession, testRecipe } from '../sessions/recipe';
import type { Calibration, PrescribedWorkout } from '../workout';
import type { CoachedRider } from './replacement';

/** A test of FTP or of threshold heart rate that lasts `minutes` in all. Under 35, it is the short test. */
export function thresholdTest(
  minutes: number,
  rider: CoachedRider,
  calibration: Calibration,
): PrescribedWorkout {
  const session = buildSession(testRecipe(), minutes, { level: rider.level, calibration });
  const note = noteTemplate(session, rider.personaId, 'checkpoint', { topic: 0, occasion: 0 });
  return prescribe({ ...session, noteTemplate: note, isKey: true }, calibration);
}
