import { HARD_WORKOUTS, step } from '@/test/builders/scoring';
import { anEasyRide, aWorkout } from '@/test/builders/training';

import { layOutIntervals } from '../interval-bars';

const PLOT = { width: 300, top: 0, bottom: 100, gap: 2 };

test.each(Object.entries(HARD_WORKOUTS))('the bars of %s fill the plot exactly', (_, { steps }) => {
  const { bars, thresholdY } = layOutIntervals(aWorkout({ steps }), PLOT);

  expect(Math.max(...bars.map(({ x, width }) => x + width))).toBeCloseTo(PLOT.width);
  expect(Math.min(thresholdY, ...bars.map(({ bandTop }) => bandTop))).toBe(PLOT.top);
});

test('an easy ride stays under the threshold line instead of filling the plot', () => {
  const { bars, thresholdY } = layOutIntervals(anEasyRide({ steps: [step(3600, 50, 75)] }), PLOT);

  expect(thresholdY).toBe(0);
  expect(bars).toMatchObject([{ zone: 2, bandTop: 25, bandBottom: 50 }]);
});

test('steps in a row with one target make one bar', () => {
  const { bars } = layOutIntervals(anEasyRide({ steps: Array(3).fill(step(3600, 55, 75)) }), PLOT);

  expect(bars).toMatchObject([{ x: 0, width: PLOT.width }]);
});

test('a sprint in a five-hour ride can still be seen', () => {
  const steps = [step(30, 160, 200), ...Array(5).fill(step(3600, 55, 75))];
  const topmost = layOutIntervals(aWorkout({ steps }), PLOT).bars.at(-1);

  expect(topmost?.zone).toBe(7);
  expect(topmost?.width).toBeGreaterThan(1);
});

test('a heart-rate workout has the shape of the same workout by power', () => {
  const { steps, calibration } = HARD_WORKOUTS.sprints;
  const byHeartRate = aWorkout({ steps, calibration: { ...calibration, ftpW: null } });

  expect(layOutIntervals(byHeartRate, PLOT)).toEqual(layOutIntervals(aWorkout({ steps }), PLOT));
});
