import type { PersonaId } from '@/domain/rider';

import { cruisingStep, hardestStep } from '../intensity';
import type { Session } from '../sessions/steps';
import { isWork } from '../targets';
import { ANALYST } from './analyst';
import { PURIST } from './purist';
import { SPARK } from './spark';
import type { Occasion, Voice } from './voice';

const VOICES: Record<PersonaId, Voice> = { data: ANALYST, polarized: PURIST, motivational: SPARK };
const TURNS_PER_SLIP = 4;

function pick(sentences: string[], index: number): string {
  return sentences[index % sentences.length];
}

/** Why this workout, why now and how to ride it. Successive turns word it differently. */
export function noteTemplate(
  { family, steps }: Session,
  personaId: PersonaId,
  occasion: Occasion,
  turns: { topic: number; occasion: number },
): string {
  const { topics, howWithLifts, now } = VOICES[personaId];
  const hasTempo = family === 'long_ride' && steps.some(isWork);
  const hasLifts = !steps.some(isWork) && hardestStep(steps) !== cruisingStep(steps);
  const topic = topics[hasTempo ? 'long_ride_with_tempo' : family];
  const how = hasLifts ? howWithLifts : topic.how;
  // The last part slips a place now and then, or it would always follow the same opening.
  const howTurn = turns.topic + Math.floor(turns.topic / TURNS_PER_SLIP);
  return [pick(topic.why, turns.topic), pick(now[occasion], turns.occasion), pick(how, howTurn)].join(' ');
}
