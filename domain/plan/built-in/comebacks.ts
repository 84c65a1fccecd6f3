// How the plan eases back in after illness or a long time away.
import { daysBetween, type LocalDate, plusDays } from '@/domain/calendar';
import type { TimeOff } from '@/domain/rider';

import { illnesses } from '../safety/illness';

/** The days after `after`, through `through`. */
interface Stretch {
  after: LocalDate;
  through: LocalDate;
}

/** Shares of the load from before the time off: of what the rider was used to, and of the very last week. */
interface Shares {
  ofUsual: number;
  ofLastWeek: number;
}

/** Seven days whose load is capped. */
export interface LightWeek extends Stretch, Shares {
  offSince: LocalDate;
}

export interface Comebacks {
  easySpells: Stretch[];
  lightWeeks: LightWeek[];
}

const NEARLY_USUAL: Shares = { ofUsual: 0.9, ofLastWeek: Infinity };
/** The first is well under the 60% allowed, because the week it replaces may itself have been a light one. */
const SHARES_AFTER_ILLNESS = [{ ofUsual: 0.45, ofLastWeek: 0.6 }, NEARLY_USUAL];
const SHARES_AFTER_TRAVEL = [NEARLY_USUAL];
const LONG_TRAVEL_DAYS = 7;
const EASY_DAYS_AFTER_TRAVEL = 2;

function lightWeeksAfter({ from, to }: Pick<TimeOff, 'from' | 'to'>, weeks: Shares[]): LightWeek[] {
  return weeks.map((shares, week) => ({
    offSince: from,
    after: plusDays(to, 7 * week),
    through: plusDays(to, 7 * week + 7),
    ...shares,
  }));
}

export function comebacksFrom(timeOff: TimeOff[]): Comebacks {
  const spells = illnesses(timeOff);
  const trips = timeOff.filter(
    ({ kind, from, to }) => kind === 'away' && daysBetween(from, to) + 1 >= LONG_TRAVEL_DAYS,
  );
  return {
    easySpells: [
      ...spells.map(({ to, easyThrough }) => ({ after: to, through: easyThrough })),
      ...trips.map(({ to }) => ({ after: to, through: plusDays(to, EASY_DAYS_AFTER_TRAVEL) })),
    ],
    lightWeeks: [
      ...spells.flatMap((spell) => (spell.lightThrough ? lightWeeksAfter(spell, SHARES_AFTER_ILLNESS) : [])),
      ...trips.flatMap((trip) => lightWeeksAfter(trip, SHARES_AFTER_TRAVEL)),
    ],
  };
}

export function covers({ after, through }: Stretch, date: LocalDate): boolean {
  return after < date && date <= through;
}
