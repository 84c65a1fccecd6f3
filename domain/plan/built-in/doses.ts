// How much work a key session asks for.
import { sumOf } from '@/domain/numbers';

import { PHASES } from '../coach';
import { workSec } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import { INTERVAL_FAMILIES, type IntervalFamily, shareADose } from '../sessions/interval-families';
import { demandOf, type SetWish } from '../sessions/set-choice';
import type { Session } from '../sessions/steps';
import type { LedgerDay, Stint } from './ledger';

/** How far back sessions still count as what the rider is used to. */
const MEMORY_DAYS = 56;
const SETS_NOT_TO_REPEAT = 2;
const MOST_GROWTH = 1.3;
const COMEBACK_SHARE = 0.75;

function sessionsIn(days: LedgerDay[], isWanted: (session: Session) => boolean): Session[] {
  return days
    .filter(({ sessions }) => sessions.some(isWanted))
    .flatMap(({ sessions }) => sessions.filter(isWanted));
}

/** Families that share a dose, such as threshold and over-unders, prepare the rider for each other. */
function minutesUsedTo({ ledger }: Stint, family: IntervalFamily): number {
  const alike = sessionsIn(ledger.days.slice(-MEMORY_DAYS), (session) => shareADose(session.family, family));
  return Math.max(0, ...alike.map(({ steps }) => workSec(steps) / 60));
}

/**
 * The set that `progress` through the season calls for, but never far beyond what the rider has lately done.
 * A taper passes the `share` of that recent work to keep.
 */
export function wishFor(stint: Stint, family: IntervalFamily, progress: number, share = 1): SetWish {
  const { brief, ledger, days } = stint;
  const { dose, pcts } = INTERVAL_FAMILIES[family];
  const { first, most } = dose(LEVEL_LIMITS[brief.level]);
  const usedTo = minutesUsedTo(stint, family);
  const due = Math.min(first + progress * (most - first), MOST_GROWTH * usedTo);
  const loading = Math.max(first, days.some((day) => day.isComeback) ? COMEBACK_SHARE * due : due);
  const latest = sessionsIn(ledger.days, (session) => session.family === family).slice(-SETS_NOT_TO_REPEAT);
  return {
    family,
    workMinutes: share < 1 ? share * (usedTo || first) : loading,
    pct: pcts[Math.min(PHASES.indexOf(days[0].week.phase), pcts.length - 1)],
    last: latest.map(demandOf).at(-1),
    recentTitles: latest.map(({ title }) => title),
  };
}

/** Scales down the sets at threshold or above until together they ask for no more than `hardMinutes`. */
export function withinHardMinutes(wishes: SetWish[], hardMinutes: number): SetWish[] {
  const counts = ({ family }: SetWish): boolean => family !== 'tempo' && family !== 'sweet_spot';
  const share = Math.min(1, hardMinutes / sumOf(wishes.filter(counts), (wish) => wish.workMinutes));
  return wishes.map((wish) => (counts(wish) ? { ...wish, workMinutes: share * wish.workMinutes } : wish));
}
