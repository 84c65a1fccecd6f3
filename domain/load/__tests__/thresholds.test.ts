import { expect, it } from 'vitest';

import { periodsChanged, thresholdsOn } from '../thresholds';

const ftp = (value: number, day: string) => ({ kind: 'ftp' as const, value, effectiveDate: `2027-${day}` });
const [march, may] = [ftp(250, '03-01'), ftp(260, '05-01')];

it("gives days before the first entry that date's latest", () => {
  expect(thresholdsOn([ftp(150, '03-01'), march, may], '2026-12-01').ftpW).toBe(250);
});

it.each([
  ['added last', [march, may, ftp(270, '06-01')], [{ from: '2027-06-01', to: null }]],
  ['added between', [march, ftp(255, '04-01'), may], [{ from: '2027-04-01', to: '2027-04-30' }]],
  ['added before the first', [ftp(200, '02-01'), march, may], [{ from: null, to: '2027-02-28' }]],
  ['deleted from the start', [may], [{ from: null, to: '2027-04-30' }]],
  ['that repeats the one before', [march, may, ftp(260, '06-01')], []],
])('finds the days changed by an entry %s', (_, after, periods) => {
  expect(periodsChanged([march, may], after, 'ftp')).toEqual(periods);
});
