import type { SourceProvider } from '@/domain/ride/recording';

import type { Environment } from '../settings';
import { readGarminSettings } from './garmin/garmin-settings';
import { garminSource } from './garmin/garmin-source';
import type { RideSource } from './ride-source';
import { readStravaSettings } from './strava/strava-settings';
import { stravaSource } from './strava/strava-source';
import { readWahooSettings } from './wahoo/wahoo-settings';
import { wahooSource } from './wahoo/wahoo-source';

/** Null for a source whose keys aren't set. */
export type RideSources = Record<SourceProvider, RideSource | null>;

export function configuredSources(environment: Environment): RideSources {
  const strava = readStravaSettings(environment);
  const garmin = readGarminSettings(environment);
  const wahoo = readWahooSettings(environment);
  return {
    strava: strava && stravaSource(strava),
    garmin: garmin && garminSource(garmin),
    wahoo: wahoo && wahooSource(wahoo),
  };
}
