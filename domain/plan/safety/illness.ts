import { daysBetween, type LocalDate, plusDays } from '@/domain/calendar';
import { clamp, sumOf } from '@/domain/numbers';
import type { TimeOff } from '@/domain/rider';

import type { Violation } from '../coach';
import { dayName, mostExpendable, type TimelineDay } from './timeline';

/** One unbroken spell of illness, and the care that follows it. */
export interface Illness {
  from: LocalDate;
  to: LocalDate;
  /** No day is hard through this one. */
  easyThrough: LocalDate;
  /** The end of the lighter first week back; null after a short illness. */
  lightThrough: LocalDate | null;
}

const EASY_DAYS = { fewest: 3, most: 7 } as const;
const LONG_ILLNESS_DAYS = 4;
const FIRST_WEEK_BACK_SHARE = 0.6;

/** Entries that touch or overlap count as one illness. */
export function illnesses(timeOff: TimeOff[]): Illness[] {
  const entries = timeOff.filter(({ kind }) => kind === 'ill').sort((a, b) => a.from.localeCompare(b.from));
  const spells: { from: LocalDate; to: LocalDate }[] = [];
  for (const { from, to } of entries) {
    const last = spells.at(-1);
    if (!last || daysBetween(last.to, from) > 1) spells.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return spells.map(({ from, to }) => {
    const days = daysBetween(from, to) + 1;
    return {
      from,
      to,
      easyThrough: plusDays(to, clamp(days, EASY_DAYS.fewest, EASY_DAYS.most)),
      lightThrough: days >= LONG_ILLNESS_DAYS ? plusDays(to, 7) : null,
    };
  });
}

/** The weekly load that the rider was used to on the morning of `date`, or on the first known day after it. */
export function weeklyLoadBefore(date: LocalDate, days: Pick<TimelineDay, 'date' | 'ctlBefore'>[]): number {
  return 7 * (days.find((day) => day.date >= date)?.ctlBefore ?? 0);
}

/** S11. */
export function illnessViolations(illness: Illness, days: TimelineDay[]): Violation[] {
  const daysBackThrough = (last: LocalDate): TimelineDay[] =>
    days.filter(({ date }) => date > illness.to && date <= last);

  const violations = daysBackThrough(illness.easyThrough)
    .filter((day) => day.canChange && day.isHard)
    .map(({ date }) => ({
      rule: 'S11',
      date,
      message: `${dayName(date)} is too soon after illness for a hard day.`,
    }));

  const firstWeek = illness.lightThrough ? daysBackThrough(illness.lightThrough) : [];
  const date = mostExpendable(firstWeek)?.date;
  if (
    date &&
    sumOf(firstWeek, ({ tss }) => tss) > FIRST_WEEK_BACK_SHARE * weeklyLoadBefore(illness.from, days)
  ) {
    violations.push({
      rule: 'S11',
      date,
      message: `${dayName(date)} makes your first week after illness too heavy.`,
    });
  }
  return violations;
}
