import { range, round } from 'es-toolkit';

import { type LocalDate, plusDays } from '../calendar';
import { levelOf } from '../plan/difficulty';
import { firstDifficulty } from '../plan/level-limits';
import { absoluteTarget } from '../plan/targets';
import { TRAINING_ZONES, type TrainingZone } from '../plan/workout';
import { bestWattsFor } from '../records/power-curve';
import type { Ability } from './ability';
import { type Evidence, EVIDENCE_DAYS } from './evidence';
import type { FtpEstimate } from './ftp-estimate';
import { zoneAbility } from './levels';
import { estimatedThresholdHr } from './threshold-hr';
import { hasWattsPerBeat, wattsPerBeatOf } from './watts-per-beat';

export const CHANGE_WEEKS = 4;

export interface ZoneLevel {
  zone: TrainingZone;
  level: number;
  /** No ride has shown it, so it is only where the next workout starts. */
  isAssumed: boolean;
  /** Over CHANGE_WEEKS, with both ends at today's FTP. Null unless rides have shown both. */
  change: number | null;
}

export interface DatedValue {
  date: LocalDate;
  value: number;
}

/** The model as the rider sees it. Series are oldest first. */
export interface AbilityReport {
  estimatedFtpW: number | null;
  estimateHistory: DatedValue[];
  estimatedThresholdHr: number | null;
  levels: ZoneLevel[];
  predictedBests: { sec: number; watts: number }[];
  wattsPerBeat: DatedValue[];
}

/** Null until a ride has shown it. */
export function levelOn(date: LocalDate, zone: TrainingZone, evidence: Evidence): number | null {
  const found = zoneAbility(zone, { ...evidence, today: date });
  return found && !found.isUnproven ? levelOf(zone, found.difficulty) : null;
}

function zoneLevel(zone: TrainingZone, { zones }: Ability, evidence: Evidence): ZoneLevel {
  const { difficulty, isUnproven = false } = zones[zone] ?? {
    difficulty: firstDifficulty(evidence.level, zone),
    isUnproven: true,
  };
  const level = levelOf(zone, difficulty);
  const earlier = levelOn(plusDays(evidence.today, -7 * CHANGE_WEEKS), zone, evidence);
  return { zone, level, isAssumed: isUnproven, change: earlier && round(level - earlier, 1) };
}

/** Weekly, back from the last ride that has both sensors to the first. */
function wattsPerBeatHistory({ rides }: Evidence): DatedValue[] {
  const measured = rides.filter(hasWattsPerBeat);
  const wattsPerBeat = wattsPerBeatOf(measured);
  if (!wattsPerBeat) return [];
  return range(0, EVIDENCE_DAYS, 7)
    .map((days) => plusDays(measured[measured.length - 1].date, -days))
    .filter((date) => date >= measured[0].date)
    .map((date) => ({ date, value: round(wattsPerBeat(date), 3) }))
    .reverse();
}

/** The prediction is a mean of several rides, but can't be less than what the rider has just done. */
function predictedBest(
  sec: number,
  pct: number | null,
  { today, calibration, rides }: Evidence,
): AbilityReport['predictedBests'] {
  if (!pct || !calibration.ftpW) return [];
  const recent = rides.filter(({ date }) => date >= plusDays(today, -7 * CHANGE_WEEKS));
  const ridden = recent.map(({ bestWatts }) => bestWattsFor(bestWatts, sec));
  return [{ sec, watts: Math.max(absoluteTarget(pct, calibration.ftpW), ...ridden) }];
}

/** `estimates` ends with today's, if there is one. */
export function abilityReport(ability: Ability, estimates: FtpEstimate[], evidence: Evidence): AbilityReport {
  const { today } = evidence;
  const { oneMinute, fiveMinutes } = ability.bestPct;
  const estimateHistory = estimates.map(({ date, watts }) => ({ date, value: Math.round(watts) }));
  return {
    estimatedFtpW: estimateHistory.findLast(({ date }) => date === today)?.value ?? null,
    estimateHistory,
    estimatedThresholdHr: estimatedThresholdHr(evidence.rides),
    levels: TRAINING_ZONES.map((zone) => zoneLevel(zone, ability, evidence)),
    predictedBests: [...predictedBest(60, oneMinute, evidence), ...predictedBest(300, fiveMinutes, evidence)],
    wattsPerBeat: wattsPerBeatHistory(evidence),
  };
}
