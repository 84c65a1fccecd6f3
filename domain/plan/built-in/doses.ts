// How much work a key session asks for.
import { sumOf } from '@/domain/numbers';

import { PHASES } from '../coach';
import { workSec } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import { INTERVAL_FAMILIES, type IntervalFamily, shareADose } from '../sessions/interval-families';
import { setOf } from '../sessions/interval-session';
import { demandOf, type SetWish } from '../sessions/set-choice';
import type { Session } from '../sessions/steps';
import type { Stint } from './ledger';

/** How far back sessions still count as what the rider is used to. */
const MEMORY_DAYS = 56;
const SETS_NOT_TO_REPEAT = 2;
const MOST_GROWTH = { work: 1.3, oneEffort: 2 } as const;
const COMEBACK_SHARE = 0.75;
/** A much smaller session, such as one that a short day cut down, is not one to progress from. */
const LEAST_SHARE_TO_FOLLOW = 0.45;

function recentSessions({ ledger }: Stint): Session[] {
  return ledger.days.slice(-MEMORY_DAYS).flatMap(({ sessions }) => sessions);
}

/** `wish`, as the next step from the rider's earlier sessions. `thisWeek` holds those not yet in the ledger. */
export function inSequence(
  stint: Stint,
  wish: Omit<SetWish, 'recentTitles'>,
  thisWeek: Session[] = [],
): SetWish {
  const { family, workMinutes, pct } = wish;
  const isOwn = (session: Session): boolean => session.family === family;
  const alike = [...recentSessions(stint), ...thisWeek].filter((session) =>
    shareADose(session.family, family),
  );
  const own = alike.filter(isOwn);
  const previous =
    own.at(-1) ?? stint.ledger.days.findLast(({ sessions }) => sessions.some(isOwn))?.sessions.find(isOwn);
  const comparable = alike
    .slice(-1)
    .map(demandOf)
    .filter((demand) => demand.workMinutes >= LEAST_SHARE_TO_FOLLOW * workMinutes);
  // A family that is new to the rider starts at its gentlest.
  const [gentlest] = INTERVAL_FAMILIES[family].pcts;
  if (!previous) return { family, workMinutes, pct: gentlest, follows: comparable, recentTitles: [] };

  const last = demandOf(previous);
  return {
    family,
    workMinutes,
    pct,
    mostEffortSec:
      MOST_GROWTH.oneEffort * Math.max(...[previous, ...own].map((session) => setOf(session).effortSec)),
    last,
    follows: [last, ...comparable],
    recentTitles: own.slice(-SETS_NOT_TO_REPEAT - thisWeek.filter(isOwn).length).map(({ title }) => title),
  };
}

/**
 * The set that `progress` through the season calls for, but never far beyond what the rider has lately done.
 * A taper passes the `share` of that recent work to keep.
 */
export function wishFor(stint: Stint, family: IntervalFamily, progress: number, share = 1): SetWish {
  const { brief, days } = stint;
  const { dose, pcts } = INTERVAL_FAMILIES[family];
  const { first, most } = dose(LEVEL_LIMITS[brief.level]);
  // Families that share a dose, such as threshold and over-unders, prepare the rider for each other.
  const alike = recentSessions(stint).filter((session) => shareADose(session.family, family));
  const usedTo = Math.max(0, ...alike.map(({ steps }) => workSec(steps) / 60));
  const due = Math.min(first + progress * (most - first), MOST_GROWTH.work * usedTo);
  const loading = Math.max(first, days.some((day) => day.isComeback) ? COMEBACK_SHARE * due : due);
  return inSequence(stint, {
    family,
    workMinutes: share < 1 ? share * (usedTo || first) : loading,
    pct: pcts[Math.min(PHASES.indexOf(days[0].week.phase), pcts.length - 1)],
  });
}

/** Scales down the sets at threshold or above until together they ask for no more than `hardMinutes`. */
export function withinHardMinutes(wishes: SetWish[], hardMinutes: number): SetWish[] {
  const counts = ({ family }: SetWish): boolean => family !== 'tempo' && family !== 'sweet_spot';
  const share = Math.min(1, hardMinutes / sumOf(wishes.filter(counts), (wish) => wish.workMinutes));
  return wishes.map((wish) => (counts(wish) ? { ...wish, workMinutes: share * wish.workMinutes } : wish));
}
