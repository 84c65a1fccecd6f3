import type { Chance } from './chance';

const TRAINER = { lagSec: 2.5, noise: 0.03 };
/** Deviations from the intended power: stroke to stroke, and over a minute as the road rolls. */
const ROAD = { effort: { stroke: 0.09, roll: 0.03 }, easy: { stroke: 0.16, roll: 0.08 } };
const COAST = { everySec: 240, leastSec: 3, mostSec: 25, oneInEndsInStop: 6 };
/** Getting back up to speed after a coast starts at twice the power, and dies away. */
const KICK_KEPT_EACH_SEC = 0.88;

/** What a rider means to do for a while. */
export interface Leg {
  sec: number;
  watts: number;
  isEffort: boolean;
}

export interface RiddenSecond {
  watts: number;
  /** Set only where heart rate isn't left to follow power. */
  hr?: number;
  /** How long the timer then stood still. */
  stopSec?: number;
}

export function repeat<Item>(times: number, make: () => Item): Item[] {
  return Array.from({ length: times }, make);
}

export function pedalOnTrainer(legs: Leg[], chance: Chance): RiddenSecond[] {
  const noise = chance.wander(1);
  let resistance = 0;
  return legs.flatMap(({ sec, watts }) =>
    repeat(sec, () => {
      resistance += (watts - resistance) / TRAINER.lagSec;
      return { watts: resistance * (1 + TRAINER.noise * noise()) };
    }),
  );
}

/** Coasting and junctions fall in the easy legs, as they do for a rider who picks their road. */
export function pedalOutdoors(legs: Leg[], chance: Chance): RiddenSecond[] {
  const stroke = chance.wander(2);
  const roll = chance.wander(60);
  return legs.flatMap(({ sec, watts, isEffort }) => {
    const road = isEffort ? ROAD.effort : ROAD.easy;
    let coastSec = 0;
    let kick = 0;
    return repeat(sec, (): RiddenSecond => {
      if (coastSec > 0) {
        const isStop = --coastSec === 0 && chance.oneIn(COAST.oneInEndsInStop);
        return { watts: 0, stopSec: isStop ? Math.round(chance.between(15, 90)) : 0 };
      }
      if (!isEffort && chance.oneIn(COAST.everySec)) {
        coastSec = Math.round(chance.between(COAST.leastSec, COAST.mostSec));
        kick = 1;
        return { watts: 0 };
      }
      kick *= KICK_KEPT_EACH_SEC;
      return { watts: Math.max(0, watts * (1 + kick + road.stroke * stroke() + road.roll * roll())) };
    });
  });
}
