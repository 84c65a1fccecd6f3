import {
  aConnection,
  aCurve,
  aFitnessReport,
  aRecord,
  aRide,
  aThresholdEntry,
} from '@/test/builders/progress';
import { idOf } from '@/test/builders/training';

import type { Replies } from './replies';

export function progressReplies(): Replies {
  return {
    getRides: { rides: [aRide()], nextCursor: null },
    getRide: ({ params }) => aRide(params),
    getFitness: aFitnessReport(),
    getThresholds: { entries: [aThresholdEntry()] },
    getPowerCurve: aCurve(),
    getRecords: { records: [aRecord()], celebrations: [] },
    getConnections: { connections: [aConnection()] },
    startLink: { url: 'https://source.test/consent' },
    finishLink: { result: 'linked' },
    importRides: { id: idOf(601) },
  };
}
