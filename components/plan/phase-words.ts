import type { PlanWeek } from '@/contract/plans';
import type { Phase } from '@/domain/plan/season';

interface WeekWords {
  name: string;
  purpose: string;
}

export const PHASE_WORDS: Record<Phase, WeekWords> = {
  base: { name: 'Base', purpose: 'Steady riding lays the ground for harder work.' },
  build: { name: 'Build', purpose: 'The key workouts grow a little each week.' },
  peak: { name: 'Peak', purpose: 'The work is now at its closest to your goal.' },
  taper: { name: 'Taper', purpose: 'Less riding, so that you finish the plan fresh.' },
};

const RECOVERY_WORDS: WeekWords = {
  name: 'Recovery',
  purpose: 'A lighter week lets the last block sink in.',
};

export function weekWords({ phase, isRecovery }: PlanWeek): WeekWords {
  return isRecovery ? RECOVERY_WORDS : PHASE_WORDS[phase];
}
