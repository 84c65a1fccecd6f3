import fc from 'fast-check';
import { expect, it } from 'vitest';

import { placeSlot } from '../slot-placement';

const anyCosts = fc.array(fc.oneof(fc.nat(99), fc.constant(Infinity)), { minLength: 30, maxLength: 30 });
const anyMisfit = fc.array(fc.nat(99), { minLength: 30, maxLength: 30 });
const anySlot = fc
  .tuple(fc.integer({ min: 2, max: 8 }), fc.nat(4), fc.constantFrom(0, 1, 6, Infinity))
  .map(([minSec, shrink, stretch]) => ({
    settlingSec: 1,
    spareSec: 0,
    stretchCost: 2,
    shrinkCost: 3,
    minSec,
    plannedSec: minSec + shrink,
    maxSec: minSec + shrink + stretch,
  }));

it('places a slot as cheaply as trying every start would', () => {
  fc.assert(
    fc.property(anyCosts, anyMisfit, anySlot, (before, misfit, slot) => {
      const costOf = (start: number, end: number) =>
        end - start < slot.minSec || end - start > slot.maxSec
          ? Infinity
          : before[start] +
            misfit[end] -
            misfit[start + 1] +
            Math.max(2 * (end - start - slot.plannedSec), 3 * (start + slot.plannedSec - end));
      const { costs, startFor } = placeSlot(Float64Array.from(before), {
        ...slot,
        misfit: Float64Array.from(misfit),
      });

      const cheapest = before.map((_, end) => Math.min(...before.map((_, start) => costOf(start, end))));
      expect([...costs]).toEqual(cheapest);
      expect(before.map((_, end) => (startFor(end) < 0 ? Infinity : costOf(startFor(end), end)))).toEqual(
        cheapest,
      );
    }),
  );
});
