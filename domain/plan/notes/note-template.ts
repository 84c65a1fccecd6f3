import type { PersonaId } from '@/domain/rider';

import type { Session } from '../sessions/steps';
import { isWork } from '../targets';
import { ANALYST } from './analyst';
import { PURIST } from './purist';
import { SPARK } from './spark';
import type { Occasion, Voice } from './voice';

const VOICES: Record<PersonaId, Voice> = { data: ANALYST, polarized: PURIST, motivational: SPARK };

/** Why this workout, why now and how to ride it. Successive values of `turn` word it differently. */
export function noteTemplate(
  session: Session,
  personaId: PersonaId,
  occasion: Occasion,
  turn: number,
): string {
  const { topics, now } = VOICES[personaId];
  const hasTempo = session.family === 'long_ride' && session.steps.some(isWork);
  const { why, how } = topics[hasTempo ? 'long_ride_with_tempo' : session.family];
  const pick = (sentences: string[], index: number): string => sentences[index % sentences.length];
  // The last part slips a place now and then, or it would always follow the same opening.
  return [pick(why, turn), pick(now[occasion], turn), pick(how, turn + Math.floor(turn / 4))].join(' ');
}
