import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { countedCopy, groupCopies, isSameRide, type RideCopy } from '../duplicates';

const hour = [{ start: 0, sec: 3600 }];
const copy = (key: string, start: number, sec: number, sensors = ''): RideCopy => ({
  key,
  stretches: [{ start, sec }],
  hasPower: sensors.includes('power'),
  hasHr: sensors.includes('hr'),
  hasSomePower: /power|patchy/.test(sensors),
});

describe('isSameRide', () => {
  it('needs more than half of the shorter ride to overlap', () => {
    expect(isSameRide(hour, [{ start: 3099, sec: 1000 }])).toBe(true);
    expect(isSameRide(hour, [{ start: 3100, sec: 1000 }])).toBe(false);
  });

  it("keeps a ride inside another's pause separate", () => {
    expect(isSameRide([...hour, { start: 30_000, sec: 3600 }], [{ start: 10_000, sec: 3600 }])).toBe(false);
  });
});

describe('countedCopy', () => {
  it.each([
    ['power over heart rate', [copy('a', 0, 3600, 'hr'), copy('b', 0, 2880, 'power')]],
    ['heart rate over length', [copy('a', 0, 3600, 'power'), copy('b', 0, 3000, 'power hr')]],
    ['patchy power over no sensors', [copy('a', 0, 3600), copy('b', 0, 3000, 'patchy')]],
    ['the longer of equals', [copy('a', 180, 3360, 'power'), copy('b', 0, 3600, 'power')]],
    ['a bare whole over a rich fragment', [copy('a', 0, 2879, 'power hr'), copy('b', 0, 3600)]],
  ])('prefers %s', (_, copies) => {
    expect(countedCopy(copies).key).toBe('b');
  });
});

describe('groupCopies', () => {
  it('joins two halves through a copy that spans both', () => {
    const halves = [copy('out', 0, 1800), copy('back', 1800, 1800)];
    expect(groupCopies(halves)).toHaveLength(2);
    expect(groupCopies([...halves, copy('whole', 0, 3600)])).toHaveLength(1);
  });

  it('gives the same rides and counted copies in any order of arrival', () => {
    const shape = fc.tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }), fc.constantFrom('', 'hr', 'power'));
    const orders = fc
      .array(shape, { minLength: 2 })
      .map((shapes) => shapes.map((each, index) => copy(`copy ${index}`, ...each)))
      .chain((copies) =>
        fc.tuple(fc.constant(copies), fc.shuffledSubarray(copies, { minLength: copies.length })),
      );
    const outcome = (copies: RideCopy[]) =>
      new Map(
        groupCopies(copies).map((group) => [countedCopy(group).key, group.map(({ key }) => key).sort()]),
      );
    fc.assert(fc.property(orders, ([one, other]) => void expect(outcome(other)).toEqual(outcome(one))));
  });
});
