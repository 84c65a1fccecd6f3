import { TRAINING_ZONES, type TrainingZone } from '../plan/workout';
import type { Evidence } from './evidence';
import { type ZoneAbility, zoneAbility } from './levels';
import { ownRides } from './outcome';
import { predictedPower, showsPower } from './predicted-power';

/** In % of FTP. Nobody's best is this low, so less shows only that the rider hasn't tried. */
const LEAST_BEST_PCT = { oneMinute: 130, fiveMinutes: 108 };

/** What the planner knows of the rider. */
export interface Ability {
  /** A zone is left out where there is no evidence. */
  zones: Partial<Record<TrainingZone, ZoneAbility>>;
  /** Predicted bests, in % of the FTP in use. */
  bestPct: { oneMinute: number | null; fiveMinutes: number | null };
}

export const NO_ABILITY: Ability = { zones: {}, bestPct: { oneMinute: null, fiveMinutes: null } };

/** As of the rider's latest ride of their own, so that targets don't drift from one midnight to the next. */
function bestPctOf(evidence: Evidence): Ability['bestPct'] {
  const { ftpW } = evidence.calibration;
  const rides = ownRides(evidence).filter(showsPower);
  const latest = rides.at(-1);
  const predicted = latest && predictedPower(rides, latest.date);
  if (!predicted || !ftpW) return NO_ABILITY.bestPct;

  const pctOf = (effort: keyof typeof LEAST_BEST_PCT): number | null => {
    const pct = Math.round((100 * predicted[effort]) / ftpW);
    return pct >= LEAST_BEST_PCT[effort] ? pct : null;
  };
  return { oneMinute: pctOf('oneMinute'), fiveMinutes: pctOf('fiveMinutes') };
}

export function abilityOf(evidence: Evidence): Ability {
  const zones: Ability['zones'] = {};
  for (const zone of TRAINING_ZONES) {
    const found = zoneAbility(zone, evidence);
    if (found) zones[zone] = found;
  }
  return { zones, bestPct: bestPctOf(evidence) };
}
