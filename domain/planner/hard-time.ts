// Shares a week's time at 95% of FTP or more among its workouts. Each zone gets much the same part in every week,
// whatever it is paired with and whichever comes first, so that none has to fall back.
import { sumBy } from 'es-toolkit';

import { cappedHardSec } from '../plan/intensity';
import { FAMILY_ZONES } from '../plan/workout';
import { WARM_UP_AND_COOL_DOWN_SEC } from '../workouts/build';
import { type Day, type Planning, weekOf } from './days';
import { suitsLateEfforts } from './long-ride';

/** A warm-up's openers count too. */
const OPENERS_SEC = 90;
/** Of a full claim. */
const CLAIM_SHARES = { secondInZone: 1 / 2, lateEfforts: 1 / 3 };

/** Time is shared in proportion to `weight`, and what is beyond a day's `mostSec` goes to the others. */
function claimOf(planning: Planning, week: Day[], day: Day): { weight: number; mostSec: number } {
  const { limits, persona, goal } = planning;
  const { purpose = 'endurance', minutes = 0, isKey } = day.slot ?? {};
  const isLate = purpose === 'long_ride' && suitsLateEfforts(planning, day);
  const steadyZone = persona.lateEffortPct.light >= 95 ? 'threshold' : 'sweet_spot';
  const zone = isLate ? (goal.lateEfforts === 'attacks' ? 'anaerobic' : steadyZone) : FAMILY_ZONES[purpose];
  if (!isKey || zone === 'endurance' || zone === 'sweet_spot') return { weight: 0, mostSec: 0 };

  const isSecond = week.some(
    ({ slot, index }) =>
      slot?.isKey && FAMILY_ZONES[slot.purpose] === zone && (slot.minutes - minutes || day.index - index) > 0,
  );
  const share =
    isLate && zone === 'threshold' ? CLAIM_SHARES.lateEfforts : isSecond ? CLAIM_SHARES.secondInZone : 1;
  const [first, most] = limits.doses[zone];
  const mostSec = OPENERS_SEC + Math.min(60 * most, 60 * minutes - WARM_UP_AND_COOL_DOWN_SEC);
  return { weight: share * first, mostSec };
}

/** What a day's efforts may take, within the level's limit and the persona's share of the week. */
export function hardSecLeft(planning: Planning, day: Day, slotMinutes: (day: Day) => number): number {
  const { limits, persona } = planning;
  const week = weekOf(planning, day);
  const minutesOn = (each: Day): number =>
    sumBy(each.fixed, ({ recipe }) => recipe.minutes) + slotMinutes(each);
  const sharedMinutes = persona.mostHardShare < 1 ? persona.mostHardShare * sumBy(week, minutesOn) : Infinity;
  const ownSec = sumBy(week, ({ fixed }) => sumBy(fixed, cappedHardSec));
  const totalSec = 60 * Math.min(limits.hardMinutesPerWeek, sharedMinutes) - ownSec;

  const claims = week.map((each) => claimOf(planning, week, each));
  const perWeight = totalSec / (sumBy(claims, ({ weight }) => weight) || 1);
  const claimedSec = claims.map(({ weight, mostSec }) => Math.min(mostSec, weight * perWeight));
  const takenSec = ({ session }: Day, place: number): number =>
    Math.max(session ? cappedHardSec(session) : 0, claimedSec[place]);
  const othersSec = sumBy(week, (other, place) => (other === day ? 0 : takenSec(other, place)));
  return totalSec - othersSec - (day.slot?.mayBeHard ? OPENERS_SEC : 0);
}
