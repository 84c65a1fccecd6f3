import { aRide } from '@/test/builders/ride';
import { idOf } from '@/test/builders/training';

import type { Replies } from './replies';

export function rideReplies(): Replies {
  return {
    getRides: { rides: [aRide()], nextCursor: null },
    getRide: ({ params }) => aRide(params),
    importRides: { id: idOf(601) },
  };
}
