import { LEVEL_LIMITS } from '../level-limits';
import { type IntervalFamily, isIntervalFamily, shareADose } from '../sessions/interval-families';
import { minutesWanted, type SetWish } from '../sessions/set-choice';
import { suitableFamily } from '../sessions/suitable-family';
import { aimOf } from './aim';
import { inSequence, wishFor, withinHardMinutes } from './doses';
import { lastWeekOf, type Stint, weekSoFar } from './ledger';
import { familiesFor } from './menus';
import type { PlanDay } from './plan-days';
import { HARD_SHARE, polarizedFloor } from './polarized';
import { type Ride, rideOn } from './ride';
import { hardMinutesOf } from './totals';

/** What a week's sessions of intervals may add up to. */
export interface Allowance {
  /** The persona's own limit on minutes at threshold or above. */
  hardMinutes: number;
  /** Under 1 in a taper. */
  workShare: number;
  longestMinutes: number;
}

interface Order {
  families: IntervalFamily[];
  progress: number;
}

/** Less hard work than this is not worth a day of its own. */
const LEAST_SESSION_MINUTES = 12;
/** Better a slightly smaller set on such a day than the full one later, next to the long ride. */
const ROOM_ENOUGH_MINUTES = 90;

/** With one hard day, a block's second week may fall this far under the floor, or it could never hold VO2 max work. */
const OFF_WEEK_SHARE = 0.72;
/** Nearer to an event than this, no loading week is left to make up for it. */
const LEAST_DAYS_TO_MAKE_UP = 28;

/** In order of importance, each set takes the first day left with room for it, or else the longest. */
function daysFor(wishes: SetWish[], days: PlanDay[]): PlanDay[] {
  const taken: PlanDay[] = [];
  for (const wish of wishes) {
    const wanted = Math.min(minutesWanted(wish), ROOM_ENOUGH_MINUTES);
    const [day] = days
      .filter((candidate) => !taken.includes(candidate))
      .sort((a, b) => Math.min(b.minutes, wanted) - Math.min(a.minutes, wanted));
    taken.push(day);
  }
  return taken;
}

function ridesFor(
  stint: Stint,
  days: PlanDay[],
  { families, progress }: Order,
  allowance: Allowance,
): Ride[] {
  const wishes = withinHardMinutes(
    families.map((family) => wishFor(stint, family, progress, allowance.workShare)),
    Math.min(
      allowance.hardMinutes,
      LEVEL_LIMITS[stint.brief.level].hardMinutesPerWeek - hardMinutesOf(weekSoFar(stint)),
    ),
  );
  const taken = daysFor(wishes, days);

  // Built in date order, so that each set follows on from those earlier in the week.
  const rides: Ride[] = [];
  for (const day of days.filter((candidate) => taken.includes(candidate))) {
    const earlier = rides.map(({ session }) => session);
    const recipe = inSequence(stint, wishes[taken.indexOf(day)], earlier);
    rides.push(rideOn(day, recipe, Math.min(day.minutes, allowance.longestMinutes), stint.brief));
  }
  return rides.sort((a, b) => taken.indexOf(a.day) - taken.indexOf(b.day));
}

/** Ways to fit more hard minutes in: bigger sets, and then threshold work in place of shorter efforts. */
function fullerOrders({ brief }: Stint, { families, progress }: Order): Order[] {
  const longer = suitableFamily(families.includes('over_unders') ? 'threshold' : 'over_unders', brief);

  const exchanged = families.map((_, count) =>
    families.map((family, index) =>
      index < families.length - 1 - count || shareADose(family, longer) ? family : longer,
    ),
  );
  return [families, ...exchanged].flatMap((choice) =>
    [progress, (progress + 1) / 2, 1].map((step) => ({ families: choice, progress: step })),
  );
}

/** The first order that reaches the polarized floor, or else the one that comes nearest. */
function ridesToFloor(stint: Stint, days: PlanDay[], usual: Order, allowance: Allowance): Ride[] {
  const count = usual.families.length;
  const canMakeUp = stint.brief.goal.kind === 'focus' || stint.days[0].daysToEnd >= LEAST_DAYS_TO_MAKE_UP;
  const share = count === 1 && lastWeekOf(stint).isOffWeek && canMakeUp ? OFF_WEEK_SHARE : 1;
  const floor = share * polarizedFloor(stint.brief.level, allowance.hardMinutes / HARD_SHARE.aim, count);
  let fullest: Ride[] = [];
  for (const order of fullerOrders(stint, usual)) {
    const rides = ridesFor(stint, days, order, allowance);
    if (hardMinutesOf(rides) >= floor) return rides;
    if (hardMinutesOf(rides) > hardMinutesOf(fullest)) fullest = rides;
  }
  return fullest;
}

/** The week's menu, less what a rider whose plan is rewritten mid-week has already had. */
function familiesLeft(stint: Stint, count: number): IntervalFamily[] {
  const had = weekSoFar(stint)
    .flatMap(({ sessions }) => sessions.map(({ family }) => family))
    .filter(isIntervalFamily);
  return familiesFor(stint.brief, lastWeekOf(stint), count + had.length)
    .sort((a, b) => Number(had.includes(a)) - Number(had.includes(b)))
    .slice(0, count);
}

/** Sessions of intervals for some or all of `days`, the most important first. */
export function keySessions(stint: Stint, days: PlanDay[], allowance: Allowance): Ride[] {
  const { personaId, goal } = stint.brief;
  const { block, phase, progress } = lastWeekOf(stint);
  const hasTest = stint.days.some(({ role }) => role === 'test');
  const worthwhile = Math.max(hasTest ? 0 : 1, Math.floor(allowance.hardMinutes / LEAST_SESSION_MINUTES));
  const usual = { families: familiesLeft(stint, Math.min(days.length, worthwhile)), progress };

  const isPlainWeek = block > 0 && phase !== 'taper' && !hasTest && hardMinutesOf(weekSoFar(stint)) === 0;
  const hasFloor = isPlainWeek && personaId === 'polarized' && aimOf(goal) !== 'sprint';
  return (hasFloor ? ridesToFloor : ridesFor)(stint, days, usual, allowance);
}
