import type { SourceProvider } from '@/domain/ride/recording';
import type { Environment } from '@/server/settings';

import { openAthleteStore } from './athletes';
import { garminProtocol } from './garmin/garmin-protocol';
import { type StandIn, type StandInOptions, startStandIn } from './stand-in';
import { stravaProtocol } from './strava/strava-protocol';
import { wahooProtocol } from './wahoo/wahoo-protocol';

export interface SourceStandIns extends Record<SourceProvider, StandIn> {
  /** Settings that point the real adapters at these servers. */
  environment: Environment;
  close(): Promise<void>;
}

/** Three servers on free ports, each speaking one source's protocol. */
export async function startSourceStandIns(options: StandInOptions): Promise<SourceStandIns> {
  const store = openAthleteStore(options.stateFile);
  const all = await Promise.all(
    [stravaProtocol, garminProtocol, wahooProtocol].map((protocol) => startStandIn(protocol, store, options)),
  );
  const [strava, garmin, wahoo] = all;
  return {
    strava,
    garmin,
    wahoo,
    environment: { ...strava.environment, ...garmin.environment, ...wahoo.environment },
    async close() {
      await Promise.all(all.map((standIn) => standIn.close()));
      store.save();
    },
  };
}
