import { aRide, RIDE_ID } from '@/test/builders/ride';
import { idOf } from '@/test/builders/training';

import type { Replies } from './replies';

export function rideReplies(): Replies {
  return {
    getRides: { rides: [aRide()], nextCursor: null },
    getRide: ({ params }) => aRide(params),
    logRide: { id: idOf(202) },
    saveRide: { id: RIDE_ID },
    importRides: { id: idOf(601) },
  };
}
