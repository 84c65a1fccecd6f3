import { earliestOf, type LocalDate, mondayOf, plusDays } from '../calendar';
import type { Violation } from '../plan/coach';
import { findViolations } from '../plan/safety/violations';
import { briefFrom, firstUnriddenDay } from './brief';
import { type PlanState, remember } from './plan-state';
import { plannedFrom } from './plan-workouts';

/** The rules that a variant of the coming workouts breaks, less those that the rider has waived. */
export type SafetyCheck = (variant: PlanState) => Violation[];

/** A breach is known by its message: the day blamed for a heavy week shifts as the week is edited. */
export function isAmong(violation: Violation, others: Violation[]): boolean {
  return others.some(({ message }) => message === violation.message);
}

/** Looks as far as the Sunday of the week of `through`. */
export function safetyCheck(state: PlanState, through: LocalDate = state.season.end): SafetyCheck {
  const end = earliestOf(plusDays(mondayOf(through), 6), state.season.end);
  const brief = { ...briefFrom(state, firstUnriddenDay(state)), end };
  return (variant) => {
    const workouts = plannedFrom(variant, brief.from).filter(({ date }) => date <= end);
    return findViolations(brief, workouts).filter((violation) => !isAmong(violation, state.memory.waivers));
  };
}

/** Like `safetyCheck`, but reports only what a variant adds to the breaches that `state` has already. */
export function harmCheck(state: PlanState, through?: LocalDate): SafetyCheck {
  const check = safetyCheck(state, through);
  const standing = check(state);
  return (variant) => check(variant).filter((violation) => !isAmong(violation, standing));
}

export function waive(state: PlanState, violations: Violation[]): PlanState {
  const current = state.memory.waivers.filter(({ date }) => date >= mondayOf(state.today));
  return remember(state, { waivers: [...current, ...violations] });
}
