import type { Step, StepRole } from '@/domain/plan/workout';

export function stepAt(role: StepRole, sec: number, pct: number, details: Partial<Step> = {}): Step {
  return { role, sec, lowPct: pct - 5, highPct: pct + 5, ...details };
}

export const SPRINT = stepAt('effort', 30, 180, { lowPct: 160, highPct: 200, allOutSec: 12 });
