import type { PlanWeek } from '@/contract/plans';

import { PHASE_WORDS } from './phase-words';

/** Consecutive weeks of one phase, as indexes. Both ends are included. */
interface PhaseSpan {
  name: string;
  first: number;
  last: number;
}

export function phaseSpans(weeks: PlanWeek[]): PhaseSpan[] {
  const firsts = weeks.flatMap(({ phase }, index) => (phase === weeks[index - 1]?.phase ? [] : index));
  return firsts.map((first, span) => ({
    name: PHASE_WORDS[weeks[first].phase].name,
    first,
    last: (firsts[span + 1] ?? weeks.length) - 1,
  }));
}
