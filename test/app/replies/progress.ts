import {
  aCurve,
  aFitnessReport,
  anAbility,
  aRecord,
  aReview,
  aThresholdEntry,
} from '@/test/builders/progress';

import type { Replies } from './replies';

export function progressReplies(): Replies {
  return {
    getFitness: aFitnessReport(),
    getThresholds: { entries: [aThresholdEntry()] },
    getPowerCurve: aCurve(),
    getRecords: { records: [aRecord()], celebrations: [] },
    getAbility: anAbility(),
    getRideEffect: { feel: null, role: 'other', zone: null, levels: [], steps: [], next: null },
    getReview: aReview(),
    getReminder: { hour: null },
  };
}
