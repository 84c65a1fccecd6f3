import { expect, test } from 'vitest';

import { thresholdsOn } from '../thresholds';
import { rideStress } from '../tss';

const HOUR = { durationSec: 3600, np: 250, avgHr: 144, powerSec: 3600, hrSec: 3600, isPowerStream: true };
const NO_SENSORS = { np: null, avgHr: null, powerSec: 0, hrSec: 0, isPowerStream: false };
const PATCHY = { powerSec: 1800, isPowerStream: false };

test.each([
  { when: 'there is a power stream and an FTP', ride: {}, rider: {}, tssBasis: 'power', tss: 100 },
  { when: 'the rider has no FTP', ride: {}, rider: { ftpW: null }, tssBasis: 'hr', tss: 81 },
  { when: 'power is patchy', ride: PATCHY, rider: {}, tssBasis: 'hr', tss: 81 },
  {
    when: 'patchy power is all there is',
    ride: { ...PATCHY, avgHr: null },
    rider: {},
    tssBasis: 'power',
    tss: 50,
  },
  {
    when: 'no sensor has its threshold',
    ride: { avgHr: null },
    rider: { ftpW: null },
    tssBasis: 'none',
    tss: 0,
  },
  { when: 'heart rate is patchier than power', ride: { ...PATCHY, hrSec: 1700 }, tssBasis: 'power', tss: 50 },
  {
    when: 'heart rate covers under a fifth',
    ride: { ...NO_SENSORS, avgHr: 215, hrSec: 700 },
    tssBasis: 'none',
    tss: 0,
  },
  { when: 'a ride with power is rated', ride: { feel: 1 }, tssBasis: 'power', tss: 100 },
  { when: 'an hour without sensors felt easy', ride: { ...NO_SENSORS, feel: 1 }, tssBasis: 'feel', tss: 36 },
  { when: 'it felt all out', ride: { ...NO_SENSORS, feel: 5 }, tssBasis: 'feel', tss: 100 },
  {
    when: 'four hours felt all out, which is no harder than a race as long',
    ride: { ...NO_SENSORS, durationSec: 14_400, feel: 5 },
    tssBasis: 'feel',
    tss: 263.901582,
  },
])('TSS is $tss by $tssBasis when $when', ({ ride, rider, tssBasis, tss }) => {
  expect(rideStress({ ...HOUR, ...ride }, { ftpW: 250, thresholdHr: 160, ...rider })).toMatchObject({
    tss,
    tssBasis,
  });
});

test('the entry in force is the latest up to that date, or else the first', () => {
  const entries = [
    { kind: 'ftp', value: 250, effectiveDate: '2027-02-01' },
    { kind: 'ftp', value: 270, effectiveDate: '2027-03-01' },
    { kind: 'ftp', value: 275, effectiveDate: '2027-03-01' },
  ] as const;
  const inForce = ['2020-01-01', '2027-02-28', '2027-03-01'].map((date) => thresholdsOn(entries, date));
  expect(inForce).toEqual([250, 250, 275].map((ftpW) => ({ ftpW, thresholdHr: null })));
});
