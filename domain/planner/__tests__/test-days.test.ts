import { expect, test } from 'vitest';

import { daysBetween } from '@/domain/calendar';
import { aPlanRider, dayOf, type PlanRider } from '@/test/builders/plan-rider';

const nextTestDay = (rider: PlanRider) =>
  daysBetween(dayOf(0), rider.coming().find(({ family }) => family === 'test').date);

test('a missed test comes again in the next recovery week, and a ridden one in the one after', () => {
  const [missed, ridden] = [aPlanRider(), aPlanRider()];
  const day = nextTestDay(missed);
  missed.train(day + 8, ({ family }) => (family === 'test' ? null : {}));
  ridden.train(day + 8);
  expect([missed, ridden].map((rider) => nextTestDay(rider) - day)).toEqual([28, 56]);
});

test.each([
  ['higher', 265, true],
  ['lower', 235, false],
])('a %s FTP from rides, of %i W, puts the first test off: %s', (_, ftpW, isPutOff) => {
  const rider = aPlanRider();
  const day = nextTestDay(rider);
  rider.train(7);
  const [before, after] = [rider.state.thresholds, { ...rider.state.thresholds, ftpW }];
  rider.tell([{ kind: 'thresholds', before, after, source: 'rides' }], { thresholds: after });
  expect(nextTestDay(rider) > day).toBe(isPutOff);
});
