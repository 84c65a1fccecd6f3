import { upperFirst } from 'es-toolkit';

import type { RideEffect } from '@/contract/ability';
import { VERY_HARD } from '@/domain/ability/outcome';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { Feel } from '@/domain/ride/feel';
import { formatDate } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';

/** By the next workout's difficulty over this one's. Workouts come in whole minutes, so the edges are loose. */
const STEP_WORDS = [
  { from: 1.3, words: 'a big step up' },
  { from: 1.2, words: 'a good step up' },
  { from: 1.05, words: 'a step up' },
  { from: 0.95, words: 'about as hard' },
  { from: 0.83, words: 'a little easier' },
];

/** Of the step that the rating asked for. Less means that the day's minutes or a safety limit bound it. */
const HELD_BACK = 0.9;

function stepWords(step: number): string {
  return STEP_WORDS.find(({ from }) => step >= from)?.words ?? 'easier';
}

/** "Sweet spot 4.2 → 4.6", for the two levels that the ride raised most. */
export function levelsLine({ levels }: RideEffect): string {
  return joinFacts(
    ...levels.slice(0, 2).map(({ zone, before, after }) => {
      const from = before ? `${before.toFixed(1)} →` : 'level';
      return `${upperFirst(ZONE_NAMES[zone])} ${from} ${after.toFixed(1)}`;
    }),
  );
}

function nextLine(
  { date, title, step }: NonNullable<RideEffect['next']>,
  asked: number,
  today: LocalDate,
): string {
  const days = daysBetween(today, date);
  const day = ['Today', 'Tomorrow'][days] ?? formatDate(date, days < 7 ? 'weekday' : 'mediumWithWeekday');
  const isHeldBack = step < HELD_BACK * asked && stepWords(step) !== stepWords(asked);
  return `${day} is ${title}: ${isHeldBack ? 'as much as your time and training level allow' : stepWords(step)}.`;
}

/** Until the server has replanned for `feel`, it says what the rating asks for. Then it names the workout. */
export function ratingLine(effect: RideEffect | undefined, feel: Feel | null, today: LocalDate): string {
  if (effect?.role === 'sets_next' && effect.zone) {
    const workout = `your next ${ZONE_NAMES[effect.zone]} workout`;
    if (!feel) return `Your answer sets the size of ${workout}.`;
    return effect.next && effect.feel === feel && effect.next.date >= today
      ? nextLine(effect.next, effect.steps[feel - 1], today)
      : `Where there is room, ${workout} will be ${stepWords(effect.steps[feel - 1])}.`;
  }
  if (!feel) return 'One tap, and you can change it later.';
  if (effect?.role === 'superseded') return 'Noted. A later workout has set what comes next.';
  if (effect?.role !== 'easy' || !effect.zone) return 'Noted with the ride.';
  if (effect.zone !== 'endurance')
    return `Noted. This one can raise your next ${ZONE_NAMES[effect.zone]} workout, but won't lower it.`;
  return feel >= VERY_HARD
    ? 'That is a lot for a steady ride. If your legs stay heavy, say so before your next workout.'
    : 'Noted. A steady ride should leave you with plenty to spare.';
}
