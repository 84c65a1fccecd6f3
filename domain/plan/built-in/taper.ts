// The taper is counted in days back from the event, whichever weekday that falls on.
import { estimateMinutes } from '../estimates';
import { calendarWeeks } from '../safety/timeline';
import { basisFor } from '../targets';
import { enterRides, type Ledger, type Stint } from './ledger';
import type { Ride } from './ride';
import { hasShortWeeks, shareOfWeek, usableMinutes } from './routine';
import { draftEasingWeek, draftFinalWeek } from './taper-weeks';
import { minutesOf } from './totals';
import { trimToFit } from './trim';

/** Shares of the biggest week's minutes to try, the most usual first. */
const EASING_SHARES = [0.66, 0.78, 0.88, 0.56];
const FINAL_SHARES = [0.52, 0.46, 0.59, 0.43];
const FINAL_SHARES_OF_SHORT_WEEKS = [...FINAL_SHARES, 0.68, 0.75];

/** A plan that is rewritten late may no longer know its biggest week, but fitness still shows it. */
function biggestWeekMinutes({ brief, ledger }: Stint): number {
  const weeks = calendarWeeks(ledger.days.filter(({ date }) => date >= brief.start)).map(minutesOf);
  const fromFitness = estimateMinutes(7 * ledger.fitness.ctl, basisFor(brief.calibration));
  const isLate = weeks.length < 2 || brief.from > brief.start;
  return Math.max(...weeks, isLate ? Math.min(fromFitness, usableMinutes(brief)) : 0);
}

function trimmedTo(stint: Stint, drafted: Ride[], weekMinutes: number): Ride[] {
  const mostMinutes = weekMinutes * shareOfWeek(stint.brief, stint.days);
  return trimToFit(stint, drafted, (rides) => minutesOf(rides) > mostMinutes);
}

function outside(value: number, least: number, most: number): number {
  return Math.max(0, least - value, value - most);
}

/** How far the rider is from fresh and still fit on the event's morning. `margin` narrows both aims. */
function readinessGap({ days, fitness: { ctl, atl } }: Ledger, margin: number): number {
  const peakCtl = Math.max(...days.slice(-14).map(({ ctlBefore }) => ctlBefore));
  const lowestTsb = peakCtl >= 40 ? 5 : -3;
  const tsbGap = outside(ctl - atl, lowestTsb + margin, Math.max(25, 0.35 * ctl) - margin);
  return tsbGap + outside(100 * (1 - ctl / peakCtl), -Infinity, 12 - margin);
}

/** Tries tapers of different depths, and keeps the first that leaves the rider ready, or else the nearest. */
export function planTaper(stint: Stint): Ride[] {
  const biggest = biggestWeekMinutes(stint);

  const finalShares = hasShortWeeks(stint.brief) ? FINAL_SHARES_OF_SHORT_WEEKS : FINAL_SHARES;
  const easing = { ...stint, days: stint.days.filter(({ daysToEnd }) => daysToEnd > 7) };
  const finalDays = stint.days.filter(({ daysToEnd }) => daysToEnd <= 7);
  const easingDraft = easing.days.length > 0 ? draftEasingWeek(easing) : [];
  let best = { rides: easingDraft.slice(0, 0), gap: Infinity };

  for (const easingShare of EASING_SHARES.slice(0, easingDraft.length > 0 ? undefined : 1)) {
    const easingRides = trimmedTo(easing, easingDraft, easingShare * biggest);
    const final = { ...stint, ledger: enterRides(easing, easingRides), days: finalDays };
    const finalDraft = draftFinalWeek(final);
    for (const finalShare of finalShares) {
      const finalRides = trimmedTo(final, finalDraft, finalShare * biggest);
      const eve = enterRides(final, finalRides);
      const volumePct = (100 * minutesOf(finalRides)) / (biggest * shareOfWeek(stint.brief, finalDays) || 1);
      const gap = 100 * (outside(volumePct, 40, Infinity) + readinessGap(eve, 0)) + readinessGap(eve, 2.5);
      if (gap < best.gap) best = { rides: [...easingRides, ...finalRides], gap };
      if (gap === 0) return best.rides;
    }
  }
  return best.rides;
}
