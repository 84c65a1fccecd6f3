import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  datesThrough,
  daysBetween,
  localDateAt,
  midnightOf,
  mondayOf,
  plusDays,
  weekdayOf,
} from '../calendar';

const anyDate = fc.nat(4000).map((days) => plusDays('2020-01-01', days));

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(anyDate, fc.nat(400), (date, days) => {
      expect(daysBetween(date, plusDays(date, days))).toBe(days);
      expect(datesThrough(date, plusDays(date, days))).toHaveLength(days + 1);
    }),
  );
});

test("a rider's day begins at their own midnight, also where clocks change then", () => {
  const zones = fc.constantFrom('Europe/Paris', 'America/Santiago', 'Pacific/Kiritimati', 'Asia/Kathmandu');
  fc.assert(
    fc.property(anyDate, zones, (date, zone) => {
      const midnight = midnightOf(date, zone);
      expect(localDateAt(midnight, zone)).toBe(date);
      expect(localDateAt(new Date(midnight.getTime() - 1), zone)).toBe(plusDays(date, -1));
    }),
    { examples: [['2027-09-05', 'America/Santiago']] },
  );
});

test('Sunday is weekday 0, and ends its training week', () => {
  expect([weekdayOf('2027-03-07'), mondayOf('2027-03-07')]).toEqual([0, '2027-03-01']);
});
