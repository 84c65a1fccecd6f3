import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { uniq } from 'es-toolkit';

import type { PlanWeek } from '@/contract/plans';
import { daysBetween, type LocalDate, mondayOf, plusDays, toLocalDate } from '@/domain/calendar';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';

import { PHASE_WORDS, weekWords } from './phase-words';

export const PERIOD_NAMES = { week: 'Week', month: 'Month' };

/** The week or month on show. Both ends are included. */
export interface Period {
  unit: keyof typeof PERIOD_NAMES;
  from: LocalDate;
  to: LocalDate;
}

const NEAR_WEEKS: Record<number, string> = { [-7]: 'Last week', 0: 'This week', 7: 'Next week' };

export function periodOf(unit: Period['unit'], date: LocalDate): Period {
  if (unit === 'week') return { unit, from: mondayOf(date), to: plusDays(mondayOf(date), 6) };
  const day = parseISO(date);
  return { unit, from: toLocalDate(startOfMonth(day)), to: toLocalDate(endOfMonth(day)) };
}

export function periodTitle({ unit, from, to }: Period): string {
  return unit === 'week' ? formatDateRange(from, to) : formatDate(from, 'month');
}

/** Where the period falls in the plan: "This week · Build" or "Weeks 12–16 · Build, Peak". */
export function periodCaption({ unit, from, to }: Period, weeks: PlanWeek[], today: LocalDate): string {
  const within = weeks.filter(({ monday }) => mondayOf(from) <= monday && monday <= to);
  const nearName = unit === 'week' ? NEAR_WEEKS[daysBetween(mondayOf(today), from)] : undefined;
  if (within.length === 0) return joinFacts(nearName, 'Outside this plan');

  const first = weeks.indexOf(within[0]) + 1;
  if (within.length === 1) return joinFacts(nearName ?? `Week ${first}`, weekWords(within[0]).name);
  const phases = uniq(within.map(({ phase }) => PHASE_WORDS[phase].name));
  return joinFacts(`Weeks ${first}–${first + within.length - 1}`, phases.join(', '));
}
