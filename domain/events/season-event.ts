import { pick } from 'es-toolkit';

import type { SeasonEvent } from '../rider';
import type { OutdoorRide } from './calibration';
import type { EventRider } from './effort';
import type { EventFacts } from './event';
import { expectationOf, typicalLoad } from './expectation';
import { fuelOf } from './fuel';
import { pacingOf } from './pacing';

const roundUp = (value: number, step: number): number => Math.ceil(value / step) * step;

/** The planner's figures are coarse, so that one more ride in the calibration seldom moves a workout. */
export function seasonEventOf(event: EventFacts, rider: EventRider, rides: OutdoorRide[]): SeasonEvent {
  const facts = pick(event, ['name', 'date', 'priority', 'type', 'raceFormat']);
  const expected = expectationOf(event, rider, rides);
  if (!expected)
    return { ...facts, movingSec: null, tss: typicalLoad(event, rider), carbsPerHour: 0, climbsSec: [] };
  const { movingSec, tss } = expected;
  return {
    ...facts,
    movingSec: roundUp(movingSec, 300),
    tss: roundUp(tss, 5),
    carbsPerHour: fuelOf(event, rider, movingSec).practisedCarbsG,
    climbsSec: pacingOf(event, rider, movingSec).climbs.map(({ sec }) => roundUp(sec, 60)),
  };
}
