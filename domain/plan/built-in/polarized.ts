// How much of a polarized week is hard, in minutes at 95% of FTP or more.
import type { Level, PersonaId } from '@/domain/rider';

import { LEVEL_LIMITS } from '../level-limits';

/** Sets come a little under what is asked of them, so asking for `aim` gives about a fifth. */
export const HARD_SHARE = { least: 0.165, aim: 0.22, most: 0.245 } as const;
const LEAST_SHARE_OF_CAP = { oneHardDay: 0.42, several: 0.64 } as const;

/** What to reach from the second block on. In a long week the level's cap binds before the share does. */
export function polarizedFloor(level: Level, weekMinutes: number, hardDays: number): number {
  const shareOfCap = hardDays > 1 ? LEAST_SHARE_OF_CAP.several : LEAST_SHARE_OF_CAP.oneHardDay;
  return Math.min(HARD_SHARE.least * weekMinutes, shareOfCap * LEVEL_LIMITS[level].hardMinutesPerWeek);
}

/** The persona's own limit. Only the level's cap limits the other personas. */
export function personaHardMinutes(personaId: PersonaId, weekMinutes: number): number {
  return personaId === 'polarized' ? HARD_SHARE.aim * weekMinutes : Infinity;
}
