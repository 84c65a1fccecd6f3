import type { PlanBrief } from '../coach';
import { isHard } from '../intensity';
import { noteTemplate } from '../notes/note-template';
import type { Occasion } from '../notes/voice';
import { prescribe } from '../prescribe';
import { buildSession, type Recipe } from '../sessions/recipe';
import type { PrescribedWorkout } from '../workout';

export type CoachedRider = Pick<PlanBrief, 'level' | 'personaId'>;
export type Replacer = (recipe: Recipe, minutes: number) => PrescribedWorkout;

/** Builds workouts to take the place of `original`, each with its own title and note. */
export function replacerFor(original: PrescribedWorkout, rider: CoachedRider, occasion: Occasion): Replacer {
  const { calibration } = original;
  const ability = { level: rider.level, calibration };
  return (recipe, minutes) => {
    const session = buildSession(recipe, minutes, ability);
    const keepsItsWeight =
      isHard(session) || session.family === 'long_ride' || session.family === original.family;
    const design = {
      ...session,
      noteTemplate: noteTemplate(session, rider.personaId, occasion, {
        topic: minutes + session.steps.length,
        occasion: 0,
      }),
      isKey: original.isKey && keepsItsWeight,
    };
    return prescribe(design, calibration);
  };
}
