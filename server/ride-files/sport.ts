import type { Refusal } from '@/domain/ride/refusal';

/** `unnamed` is a ride unless something else about the activity says otherwise. */
export type Sport = 'cycling' | 'indoor' | 'virtual' | 'ebike' | 'unnamed' | Refusal;

function notARide(what: string): Refusal {
  return { refusal: `This is ${what}, not a ride.` };
}

export const ANOTHER_SPORT = notARide('another sport');

const UNNAMED = /^(\d*|generic|all|multi ?sport|other|unknown|unspecified|uncategori[sz]ed|activity|track)$/;
/** Their names hold a word for cycling. */
const LOOKALIKES = /\bmoto|horse|ellip|elipt|ellitt/;

// Stems of what tools call a ride, in English and in the other languages that Strava exports in.
const CYCLING = [
  /cycl|bik(e|ing)|\bride\b|\be?(mtb|vtt|btt)\b|\b(bmx|spin|gravel)|virtual activity/,
  /\bvelo|^sortie( virtuelle)?$|radfahr|radsport|radtour|rennrad|fahrrad|\bfahrt\b|fiets|wielren|\brit\b/,
  /\bbici|cicl|pedal|^(giro|vuelta|volta)( virtuale?)?$|sepeda|cykl|cykel|sykk|sykl/,
  /вело|заезд|байк|ライド|サイクリング|バイク|自転車|[骑騎][行乘车車]|[单單][车車]|自行[车車]|라이딩|자전거/,
];
const KINDS_OF_RIDE: [RegExp, Sport][] = [
  [
    /\be ?(mountain ?)?(bik|mtb|vtt|btt|バイク|マウンテン)|ele[ckt]?tr|assistita|listrik|электро|[电電][动動]|전기/,
    'ebike',
  ],
  [/virtu|виртуал|バーチャル|虚拟|虛擬|가상/, 'virtual'],
  [/indoor|\bspin|trainer/, 'indoor'],
];
const OTHER_SPORTS: [RegExp, Refusal][] = [
  [/run(ning)?\b|jog/, notARide('a run')],
  [/swim/, notARide('a swim')],
  [/walk/, notARide('a walk')],
  [/\bhik/, notARide('a hike')],
];

/** Reads a sport however a tool spells it: "Biking", "road_biking", "EBikeRide", "Vélo électrique". */
export function sportNamed(name: string): Sport {
  const spaced = name
    .slice(0, 60)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/[\s_\p{Pd}\p{C}]+/gu, ' ')
    .trim();
  const words = spaced
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize();
  const firstOf = <Value>(table: [RegExp, Value][]): Value | undefined =>
    table.find(([pattern]) => pattern.test(words))?.[1];

  if (UNNAMED.test(words)) return 'unnamed';
  if (!LOOKALIKES.test(words) && CYCLING.some((stems) => stems.test(words))) {
    return firstOf(KINDS_OF_RIDE) ?? 'cycling';
  }
  return firstOf(OTHER_SPORTS) ?? { refusal: `This is saved as "${spaced}", not as a ride.` };
}

export function isNamedRide(sport: Sport): boolean {
  return typeof sport === 'string' && sport !== 'unnamed';
}
