import { aCurve, aFitnessReport, aRecord, aThresholdEntry } from '@/test/builders/progress';

import type { Replies } from './replies';

export function progressReplies(): Replies {
  return {
    getFitness: aFitnessReport(),
    getThresholds: { entries: [aThresholdEntry()] },
    getPowerCurve: aCurve(),
    getRecords: { records: [aRecord()], celebrations: [] },
  };
}
