import fc from 'fast-check';
import { expect, test } from 'vitest';

import { plusDays } from '@/domain/calendar';

import { everyDayOf, riddenLoads } from '../daily-loads';
import { correctedFitness } from '../fitness';
import { type FormDay, formToday } from '../form';

const START = '2027-01-01';

function loadsOf(dailyTss: number[]) {
  const days = dailyTss.map((tss, index) => ({ date: plusDays(START, index), tss }));
  const ridden = days.filter(({ tss }) => tss > 0);
  return everyDayOf(riddenLoads(undefined, ridden), START, days.at(-1)!.date);
}

function formOn(day: Partial<FormDay>, ...spells: [days: number, tss: number][]) {
  const [yesterday, today] = loadsOf(spells.flatMap(([days, tss]) => Array(days).fill(tss))).slice(-2);
  return formToday(yesterday, today, START, { health: 'well', hasTiredLegs: false, ahead: 'other', ...day });
}

/** On the morning of the last day, before its ride. */
function formAfter(...spells: [days: number, tss: number][]) {
  const [days, tss] = spells.at(-1)!;
  return formOn({}, ...spells.slice(0, -1), [days - 1, tss], [1, 0]);
}

test('keeping only ridden days gives the values of the day-by-day formulas', () => {
  const dailyTss = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: 1, max: 400 })), {
    minLength: 1,
    size: 'medium',
  });
  fc.assert(
    fc.property(dailyTss, (given) => {
      let [ctl, atl] = [0, 0];
      loadsOf(given).forEach((day, index) => {
        const tsb = ctl - atl;
        ctl += (given[index] - ctl) / 42;
        atl += (given[index] - atl) / 7;
        expect(Math.hypot(day.ctl - ctl, day.atl - atl, day.tsb - tsb)).toBeLessThan(1e-9);
      });
    }),
  );
});

test('corrected fitness is the true load of a steady rider after only three weeks', () => {
  const lastDay = loadsOf(Array(21).fill(70))[20];
  expect(correctedFitness(lastDay, 21)).toEqual({ ctl: expect.closeTo(70), atl: expect.closeTo(70) });
});

test('a steady rider with a short history reads as balanced, however low the plain TSB', () => {
  const form = formAfter([25, 80]);
  expect(form.tsb).toBeLessThan(-40);
  expect(form).toMatchObject({
    isCalibrating: true,
    reading: expect.stringMatching(/^Balanced.*history is short/),
  });
});

test('a fresh rider is ready for the workout ahead, unless they are ill, sore or have just ridden hard', () => {
  const reading = (day, yesterdayTss = 0, todayTss = 0) =>
    formOn({ ahead: 'key', ...day }, [120, 70], [6, 10], [1, yesterdayTss], [1, todayTss]).reading;
  expect(reading({})).toBe("Very fresh, and ready for today's workout.");
  const otherDays = [{ health: 'ill' }, { health: 'recovering' }, { hasTiredLegs: true }, { ahead: 'other' }];
  for (const other of [...otherDays.map((day) => reading(day)), reading({}, 130), reading({}, 0, 130)])
    expect(other).not.toContain('ready');
});

test('calibration ends after 90 days', () => {
  expect([formAfter([90, 60]).isCalibrating, formAfter([91, 60]).isCalibrating]).toEqual([true, false]);
});

test('there is no advice without load, or in the first three weeks', () => {
  expect(formAfter([30, 0]).reading).toContain('first ride');
  expect(formAfter([20, 200]).reading).toContain('Too early');
});

test.each([
  { days: 7, tss: 150, reading: 'Very tired' },
  { days: 7, tss: 100, reading: 'builds fitness' },
  { days: 7, tss: 40, reading: 'Fresh' },
  { days: 8, tss: 0, reading: 'Very fresh' },
  { days: 300, tss: 0, reading: 'fitness is fading' },
])('$days days at $tss TSS after months at 70 read as $reading', ({ days, tss, reading }) => {
  expect(formAfter([120, 70], [days, tss]).reading).toContain(reading);
});
