import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded randomness: the same seed gives the same ride. */
export interface Chance {
  between: (low: number, high: number) => number;
  /** True about once in `times` calls. */
  oneIn: (times: number) => boolean;
  /** A series with mean 0 and deviation 1 that takes about `memory` calls to forget where it was. */
  wander: (memory: number) => () => number;
}

export function chanceFrom(seed: number): Chance {
  const generator = mersenne(seed);
  const between: Chance['between'] = (low, high) => low + (high - low) * uniformFloat64(generator);
  const bellCurve = (): number => between(-1, 1) + between(-1, 1) + between(-1, 1);
  return {
    between,
    oneIn: (times) => between(0, times) < 1,
    wander: (memory) => {
      const kept = Math.exp(-1 / memory);
      let value = 0;
      return () => (value = kept * value + Math.sqrt(1 - kept ** 2) * bellCurve());
    },
  };
}
