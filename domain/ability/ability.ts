import { TRAINING_ZONES, type TrainingZone } from '../plan/workout';
import { type LevelEvidence, type ZoneAbility, zoneAbility } from './levels';
import { predictedWatts } from './predicted-power';

/** What the planner knows of the rider. */
export interface Ability {
  /** A zone is left out where there is no evidence. */
  zones: Partial<Record<TrainingZone, ZoneAbility>>;
  /** Predicted bests, in % of the FTP in use. */
  bestPct: { oneMinute: number | null; fiveMinutes: number | null };
}

export const NO_ABILITY: Ability = { zones: {}, bestPct: { oneMinute: null, fiveMinutes: null } };

export function abilityOf(evidence: LevelEvidence): Ability {
  const { rides, today, calibration } = evidence;
  const zones: Ability['zones'] = {};
  for (const zone of TRAINING_ZONES) {
    const found = zoneAbility(zone, evidence);
    if (found) zones[zone] = found;
  }
  const pct = (watts: number | null): number | null =>
    watts && calibration.ftpW && Math.round((100 * watts) / calibration.ftpW);
  return {
    zones,
    bestPct: {
      oneMinute: pct(predictedWatts(rides, 'oneMinute', today)),
      fiveMinutes: pct(predictedWatts(rides, 'fiveMinutes', today)),
    },
  };
}
