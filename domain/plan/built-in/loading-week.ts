import { workSec } from '../intensity';
import { calendarWeeks } from '../safety/timeline';
import type { Stint } from './ledger';
import { longestRideMinutes } from './long-ride';
import { HARD_SHARE, personaHardMinutes } from './polarized';
import type { Ride } from './ride';
import { shareOfWeek, usableMinutes } from './routine';
import { minutesOf, tssOf } from './totals';
import { trimToFit, trimTowards } from './trim';
import { draftWeek } from './week-draft';

/** Loading weeks must run this far above CTL just to hold it through the recovery weeks. */
const HOLDING_RATIO = 1.12;
const GAIN_PER_BLOCK = 1.02;

/** The heaviest week planned until the same point in the previous block, counted back from its end. */
function tssToBeat({ brief, ledger, days }: Stint): number {
  const weeks = calendarWeeks(ledger.days.filter(({ date }) => date >= brief.from));
  return Math.max(0, ...weeks.slice(0, 1 - days[0].week.blockWeeks).map(tssOf));
}

function targetTss(stint: Stint, mostTss: number): number {
  const { brief, ledger, days } = stint;
  const share = shareOfWeek(brief, days);
  const holding = share * 7 * HOLDING_RATIO * ledger.fitness.ctl;

  return Math.max(
    holding + days[0].week.fullness * (mostTss - holding),
    share * GAIN_PER_BLOCK * tssToBeat(stint),
  );
}

function balancedWeek(stint: Stint, weekMinutes: number): Ride[] {
  const { brief, days } = stint;
  const longDay = days.find((day) => day.isLongDay) ?? days[0];
  const drafted = draftWeek(stint, {
    hardMinutes: personaHardMinutes(brief.personaId, weekMinutes),
    workShare: 1,
    longestMinutes: longestRideMinutes(stint, longDay),
  });
  const fullest = trimToFit(stint, drafted, (rides) => minutesOf(rides) > usableMinutes(brief));
  const rides = trimTowards(stint, fullest, targetTss(stint, tssOf(fullest)));

  // Trimming takes easy time first, which can leave a polarized week with too much hard work for its length.
  const minutes = minutesOf(rides);
  const workMinutes = workSec(rides.flatMap(({ session }) => session.steps)) / 60;
  const isLopsided = brief.personaId === 'polarized' && workMinutes > HARD_SHARE.most * minutes;
  return isLopsided && minutes < weekMinutes ? balancedWeek(stint, minutes) : rides;
}

export function planLoadingWeek(stint: Stint): Ride[] {
  return balancedWeek(stint, Math.min(minutesOf(stint.days), usableMinutes(stint.brief)));
}
