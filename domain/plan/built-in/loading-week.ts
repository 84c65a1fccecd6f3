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
/** Added to the long ride where lighter sessions would leave a week short of the block before. */
const STRETCH_MINUTES = { step: 10, most: 30 } as const;

/** A little more than any week planned up to one block ago. The last block may be cut short, so it starts at the top. */
function tssToBeat({ brief, ledger, days }: Stint): number {
  const weeks = calendarWeeks(ledger.days.filter(({ date }) => date >= brief.from));
  const { phase, weekInBlock, blockWeeks } = days[0].week;
  const weeksAgo = phase === 'peak' ? weekInBlock + 1 : blockWeeks - 1;
  const heaviest = Math.max(0, ...weeks.slice(0, -weeksAgo).map(tssOf));
  return shareOfWeek(brief, days) * GAIN_PER_BLOCK * heaviest;
}

function tssDue({ brief, ledger, days }: Stint, mostTss: number): number {
  const holding = shareOfWeek(brief, days) * 7 * HOLDING_RATIO * ledger.fitness.ctl;
  return holding + days[0].week.fullness * (mostTss - holding);
}

function fullestWeek(stint: Stint, weekMinutes: number, longestMinutes: number): Ride[] {
  const { brief } = stint;
  const drafted = draftWeek(stint, {
    hardMinutes: personaHardMinutes(brief.personaId, weekMinutes),
    workShare: 1,
    longestMinutes,
  });
  const usable = usableMinutes(brief);
  return trimToFit(stint, drafted, (rides) => minutesOf(rides) > usable);
}

/** The fullest week, with a longer long ride where that is what it takes to reach `toBeat`. */
function stretchedWeek(stint: Stint, weekMinutes: number, toBeat: number, stretch = 0): Ride[] {
  const { days } = stint;
  const longest = longestRideMinutes(stint, days.find((day) => day.isLongDay) ?? days[0]) + stretch;
  const rides = fullestWeek(stint, weekMinutes, longest);
  const hasRoom = rides.some(({ minutes, day }) => minutes === longest && day.minutes > longest);
  const canStretch = hasRoom && stretch < STRETCH_MINUTES.most && days[0].week.phase !== 'peak';
  return canStretch && tssOf(rides) < toBeat
    ? stretchedWeek(stint, weekMinutes, toBeat, stretch + STRETCH_MINUTES.step)
    : rides;
}

function balancedWeek(stint: Stint, weekMinutes: number): Ride[] {
  const toBeat = tssToBeat(stint);
  const fullest = stretchedWeek(stint, weekMinutes, toBeat);
  const rides = trimTowards(stint, fullest, Math.max(toBeat, tssDue(stint, tssOf(fullest))));

  // Trimming takes easy time first, which can leave a polarized week with too much hard work for its length.
  const minutes = minutesOf(rides);
  const workMinutes = workSec(rides.flatMap(({ session }) => session.steps)) / 60;
  const isLopsided = stint.brief.personaId === 'polarized' && workMinutes > HARD_SHARE.most * minutes;
  return isLopsided && minutes < weekMinutes ? balancedWeek(stint, minutes) : rides;
}

export function planLoadingWeek(stint: Stint): Ride[] {
  return balancedWeek(stint, Math.min(minutesOf(stint.days), usableMinutes(stint.brief)));
}
