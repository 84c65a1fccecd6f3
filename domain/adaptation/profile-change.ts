import { clamp } from '../numbers';
import { estimateFitness } from '../plan/estimates';
import { basisFor } from '../plan/targets';
import type { Thresholds } from '../rider';
import { logChange } from './change-log';
import { keepSafe } from './easing';
import { scaledFactor, targetsLine, withFactor } from './factor';
import { isRunning, type PlanState, remember } from './plan-state';
import { measuredFitness } from './planning-fitness';
import { replan } from './replan';
import { spendScores } from './score-rules';
import { loadLine } from './wording';

export type TrainingProfile = Pick<PlanState, 'level' | 'thresholds'>;

/** A new FTP takes over as much of the factor's work as it can, and never adds to it. */
export function factorAfterFtpChange(factor: number, oldFtpW: number | null, newFtpW: number | null): number {
  if (oldFtpW === null || newFtpW === null) return oldFtpW === newFtpW ? factor : 1;
  return clamp(scaledFactor(factor, oldFtpW / newFtpW), Math.min(1, factor), Math.max(1, factor));
}

/** Names only the figures that the rider's targets rest on. */
function thresholdsName({ ftpW, thresholdHr, maxHr }: Thresholds): string {
  if (ftpW !== null) return `an FTP of ${ftpW} W`;
  return `a threshold of ${thresholdHr} bpm${maxHr === null ? '' : ` and a maximum of ${maxHr}`}`;
}

function withThresholds(state: PlanState, thresholds: Thresholds): PlanState {
  const { memory, today } = state;
  const factor = factorAfterFtpChange(memory.factor, state.thresholds.ftpW, thresholds.ftpW);
  if (thresholdsName(thresholds) === thresholdsName(state.thresholds))
    return withFactor({ ...state, thresholds }, factor);
  // Scores earned against the old targets say nothing about the new ones.
  const next = withFactor(spendScores({ ...state, thresholds }), factor, today);
  return factor === memory.factor ? next : remember(next, { factorChangedOn: today });
}

/** An estimated starting fitness rests on the level and on how load is measured, so it follows them. */
function withNewEstimate(old: PlanState, next: PlanState): PlanState {
  if (measuredFitness(next)) return next;
  const estimate = ({ level, availability, thresholds }: PlanState): number =>
    estimateFitness(level, availability, basisFor(thresholds)).ctl;
  const ratio = estimate(next) / estimate(old);
  const { date, ctl, atl } = next.season.assumed;
  return { ...next, season: { ...next.season, assumed: { date, ctl: ctl * ratio, atl: atl * ratio } } };
}

function rewriteFor(old: PlanState, changed: PlanState): PlanState {
  const next = replan(withNewEstimate(old, changed));
  return logChange(next, 'coach', {
    title: 'Plan rewritten for your profile',
    cause: `You now train at ${next.level} level, with ${thresholdsName(next.thresholds)}.`,
    before: loadLine(old),
    after: loadLine(next),
  });
}

export function changeProfile(state: PlanState, { level, thresholds }: TrainingProfile): PlanState {
  const next = { ...withThresholds(state, thresholds), level };
  if (!isRunning(state)) return next;
  if (level !== state.level || basisFor(thresholds) !== basisFor(state.thresholds))
    return rewriteFor(state, next);
  if (thresholdsName(thresholds) === thresholdsName(state.thresholds)) return next;

  const retargeted = logChange(next, 'coach', {
    title: `Targets follow your new ${thresholds.ftpW === null ? 'heart rates' : 'FTP'}`,
    cause: `You went from ${thresholdsName(state.thresholds)} to ${thresholdsName(thresholds)}.`,
    before: targetsLine(state),
    after: targetsLine(next),
  });
  const weighsMore = next.memory.factor > state.memory.factor;
  return weighsMore ? keepSafe(retargeted, 'The same watts are more load at your new FTP.') : retargeted;
}
