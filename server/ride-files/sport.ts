import { getFitSportId, getFitSportName } from 'fit-file-parser/profile';

import type { Refusal } from '@/domain/ride/refusal';

/** `unnamed` counts as a ride, unless something outside the file names another sport. */
export type Sport = 'cycling' | 'ebike' | 'unnamed' | Refusal;

function notARide(what: string): Refusal {
  return { refusal: `This is ${what}, not a ride.` };
}

export const ANOTHER_SPORT = notARide('another sport');

/** The first match counts. */
const SPORT_WORDS: [RegExp, Sport][] = [
  [/^(generic|all|multisport)$/, 'unnamed'],
  [/motor ?(cycl|bik)/, notARide('motorcycling')],
  [/horse/, notARide('horse riding')],
  [/\be ?(mountain )?(bik|mtb)/, 'ebike'],
  [/cycl|bik(e|ing)|ride\b|\b(mtb|bmx|spin)/, 'cycling'],
  [/run(ning)?\b|jog/, notARide('a run')],
  [/swim/, notARide('a swim')],
  [/walk/, notARide('a walk')],
  [/\bhik/, notARide('a hike')],
  [/\bski/, notARide('skiing')],
  [/\brow/, notARide('rowing')],
  [/skat|snow|surf|paddl|yoga|elliptical|weight|strength|^training$|fitness equipment/, ANOTHER_SPORT],
];

/** Reads a sport however a tool spells it: "Biking", "road_biking", "EBikeRide", "Trail Run". */
export function sportNamed(name: string): Sport {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();
  const known = SPORT_WORDS.find(([pattern]) => pattern.test(words));
  if (known) return known[1];
  const fitSport = getFitSportName(getFitSportId(words.replaceAll(' ', '_')));
  return fitSport ? notARide(fitSport.replaceAll('_', ' ')) : 'unnamed';
}
