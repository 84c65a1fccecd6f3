// The taper is counted in days back from the event, whichever weekday that falls on.
import { partition } from 'es-toolkit';

import { calendarWeeks } from '../safety/timeline';
import { accustomedMinutes, enterRides, type Ledger, type Stint } from './ledger';
import { TAPER_DAYS } from './outline';
import type { Ride } from './ride';
import { hasShortWeeks, shareOfWeek, usableMinutes } from './routine';
import { draftEasingWeek, draftFinalWeek } from './taper-weeks';
import { minutesOf } from './totals';
import { trimToFit } from './trim';

interface Taper {
  rides: Ride[];
  shortfall: number;
}

const READY = {
  lowestTsb: -3,
  fitFromCtl: 40,
  lowestTsbWhenFit: 5,
  highestTsb: 25,
  highestTsbPerCtl: 0.35,
  mostLostPct: 12,
  leastFinalShare: 0.4,
  margin: 2.5,
} as const;

/** Missing an aim weighs far more than missing its margin. */
const MISSED_AIM_WEIGHT = 100;

/** Shares of the biggest week's minutes to try, the most usual first. */
const EASING_SHARES = [0.66, 0.78, 0.88, 0.56];
const FINAL_SHARES = [0.52, 0.46, 0.59, 0.43];
const FINAL_SHARES_OF_SHORT_WEEKS = [...FINAL_SHARES, 0.68, 0.75];

/** A plan that is rewritten late may no longer know its biggest week, but fitness still shows it. */
function biggestWeekMinutes(stint: Stint): number {
  const { brief, ledger } = stint;
  const weeks = calendarWeeks(ledger.days.filter(({ date }) => date >= brief.start)).map(minutesOf);
  const isLate = weeks.length < 2 || brief.from > brief.start;
  return Math.max(...weeks, isLate ? Math.min(accustomedMinutes(stint), usableMinutes(brief)) : 0);
}

function trimmedTo(stint: Stint, drafted: Ride[], weekMinutes: number): Ride[] {
  const mostMinutes = weekMinutes * shareOfWeek(stint.brief, stint.days);
  return trimToFit(stint, drafted, (rides) => minutesOf(rides) > mostMinutes);
}

/** How far the rider is from fresh and still fit on the event's morning. `margin` narrows both aims. */
function readinessGap({ days, fitness: { ctl, atl } }: Ledger, margin: number): number {
  const peakCtl = Math.max(1, ...days.slice(-TAPER_DAYS.long).map(({ ctlBefore }) => ctlBefore));
  const lowestTsb = (peakCtl >= READY.fitFromCtl ? READY.lowestTsbWhenFit : READY.lowestTsb) + margin;
  const highestTsb = Math.max(READY.highestTsb, READY.highestTsbPerCtl * ctl) - margin;
  const tsb = ctl - atl;
  const lostPct = 100 * (1 - ctl / peakCtl);
  return Math.max(0, lowestTsb - tsb, tsb - highestTsb) + Math.max(0, lostPct - READY.mostLostPct + margin);
}

/** 0 for a taper that meets every aim comfortably. */
function shortfallOf(final: Stint, rides: Ride[], biggest: number): number {
  const eve = enterRides(final, rides);
  const leastMinutes = READY.leastFinalShare * biggest * shareOfWeek(final.brief, final.days);
  const missed = readinessGap(eve, 0) + Number(minutesOf(rides) < leastMinutes);
  return MISSED_AIM_WEIGHT * missed + readinessGap(eve, READY.margin);
}

/** Tapers of every depth, built only as they are asked for. */
function* tapersFor(stint: Stint): Generator<Taper> {
  const biggest = biggestWeekMinutes(stint);
  const finalShares = hasShortWeeks(stint.brief) ? FINAL_SHARES_OF_SHORT_WEEKS : FINAL_SHARES;
  const [easingDays, finalDays] = partition(stint.days, ({ daysToEnd }) => daysToEnd > TAPER_DAYS.short);
  const easing = { ...stint, days: easingDays };
  const easingDraft = easingDays.length > 0 ? draftEasingWeek(easing) : [];

  for (const easingShare of easingDraft.length > 0 ? EASING_SHARES : [1]) {
    const easingRides = trimmedTo(easing, easingDraft, easingShare * biggest);
    const final = { ...stint, ledger: enterRides(easing, easingRides), days: finalDays };
    const finalDraft = draftFinalWeek(final);
    for (const finalShare of finalShares) {
      const finalRides = trimmedTo(final, finalDraft, finalShare * biggest);
      yield { rides: [...easingRides, ...finalRides], shortfall: shortfallOf(final, finalRides, biggest) };
    }
  }
}

/** The first taper that leaves the rider ready, or else the one that comes nearest. */
export function planTaper(stint: Stint): Ride[] {
  let best: Taper = { rides: [], shortfall: Infinity };
  for (const taper of tapersFor(stint)) {
    if (taper.shortfall < best.shortfall) best = taper;
    if (best.shortfall === 0) break;
  }
  return best.rides;
}
