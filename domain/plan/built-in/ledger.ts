// The day-by-day record of what has been ridden and planned so far.
import type { LocalDate } from '@/domain/calendar';
import { type Fitness, loadAfter } from '@/domain/load/fitness';
import { sumOf } from '@/domain/numbers';

import type { PlanBrief } from '../coach';
import { estimateMinutes } from '../estimates';
import { cappedHardSec } from '../intensity';
import { isBigRide } from '../safety/day-rules';
import { pastDays } from '../safety/timeline';
import type { Session } from '../sessions/steps';
import { basisFor } from '../targets';
import type { SeasonWeek } from './outline';
import type { PlanDay } from './plan-days';
import type { Ride } from './ride';

export interface LedgerDay {
  date: LocalDate;
  weekday: number;
  sessions: Session[];
  tss: number;
  minutes: number;
  hardSec: number;
  isHard: boolean;
  ctlBefore: number;
  /** As `tss` and `ctlBefore`, had all planned targets been raised once. */
  raisedTss: number;
  raisedCtlBefore: number;
}

export interface Ledger {
  days: LedgerDay[];
  /** On the evening of the last day: as planned, and with raised targets. */
  fitness: Fitness;
  raised: Fitness;
}

/** What a stretch of consecutive days is planned from. `ledger` ends the day before them. */
export interface Stint {
  brief: PlanBrief;
  ledger: Ledger;
  days: PlanDay[];
}

/** Targets 3% higher give about 6% more TSS; the rest allows for the rounding of targets and of TSS. */
const RAISED_TSS = { ratio: 1.07, rounding: 1 } as const;

export function openLedger(brief: PlanBrief): Ledger {
  const days = pastDays(brief).map(({ date, weekday, workouts, tss, isHard, ctlBefore }) => ({
    date,
    weekday,
    sessions: workouts,
    tss,
    minutes: sumOf(workouts, ({ plannedSec }) => plannedSec) / 60,
    hardSec: sumOf(workouts, cappedHardSec),
    isHard,
    ctlBefore,
    raisedTss: tss,
    raisedCtlBefore: ctlBefore,
  }));
  // Freshness that the rider happens to have now is not spent on extra load.
  const { ctl, atl } = brief.fitness;
  return { days, fitness: brief.fitness, raised: { ctl, atl: Math.max(ctl, atl) } };
}

export function enterDay({ days, fitness, raised }: Ledger, { date, weekday }: PlanDay, ride?: Ride): Ledger {
  const { tss = 0, minutes = 0, hardSec = 0, isHard = false } = ride ?? {};
  const raisedTss = tss > 0 ? RAISED_TSS.ratio * tss + RAISED_TSS.rounding : 0;
  const day = {
    date,
    weekday,
    sessions: ride ? [ride.session] : [],
    tss,
    minutes,
    hardSec,
    isHard,
    ctlBefore: fitness.ctl,
    raisedTss,
    raisedCtlBefore: raised.ctl,
  };
  return {
    days: [...days, day],
    fitness: loadAfter(fitness, date, tss),
    raised: loadAfter(raised, date, raisedTss),
  };
}

export function enterRides({ ledger, days }: Stint, rides: Ride[]): Ledger {
  return days.reduce(
    (soFar, day) =>
      enterDay(
        soFar,
        day,
        rides.find((ride) => ride.day === day),
      ),
    ledger,
  );
}

/** A stint of the taper can span two calendar weeks. */
export function lastWeekOf({ days }: Stint): SeasonWeek {
  return days[days.length - 1].week;
}

/** The days of the stint's calendar week that are already settled. */
export function weekSoFar(stint: Stint): LedgerDay[] {
  return stint.ledger.days.slice(-7).filter(({ date }) => date >= lastWeekOf(stint).monday);
}

/** The weekly riding time that the rider's present fitness stands for. */
export function accustomedMinutes({ brief, ledger }: Stint): number {
  return estimateMinutes(7 * ledger.fitness.ctl, basisFor(brief.calibration));
}

export function rulesOutHardDayAfter({ isHard, raisedTss, ctlBefore }: LedgerDay): boolean {
  return isHard || isBigRide(raisedTss, ctlBefore);
}
