import { formatDay } from '../dates';
import { formatDuration, formatEffort } from '../durations';
import { keepFiguresWhole } from '../facts';
import { formatSigned } from '../numbers';
import { distanceIn, elevationIn, formatMeasure } from '../units';

test.each([
  [2700, '45m'],
  [3590, '1h'],
  [4500, '1h 15m'],
])('a ride of %i s reads %s', (sec, text) => expect(formatDuration(sec)).toBe(text));

test.each([
  [30, '30 s'],
  [90, '1 min 30 s'],
  [3600, '60 min'],
  [5400, '1h 30m'],
])('an effort of %i s reads %s', (sec, text) => expect(formatEffort(sec)).toBe(text));

test.each([
  [7.6, '+8'],
  [-4.2, '−4'],
  [-0.3, '0'],
  [1557, '+1,557'],
])('%d with its sign reads %s', (value, text) => expect(formatSigned(value)).toBe(text));

test.each([
  ['2026-12-31', 'Yesterday'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-12-20', '20 Dec 2026'],
])("on New Year's Day, %s reads %s", (date, text) => expect(formatDay(date, '2027-01-01')).toBe(text));

test.each([
  ['metric', ['142.6 km', '2,140 m']],
  ['imperial', ['88.6 mi', '7,021 ft']],
] as const)('distance and climbing follow %s units', (units, texts) => {
  expect([distanceIn(units, 142_600), elevationIn(units, 2140)].map(formatMeasure)).toEqual(texts);
});

test.each([
  ['Hold 145–196 W or 140 bpm', 'Hold 145–196_W or 140_bpm'],
  ['Sweet spot 3 × 8 min · 1h 30m · 94 TSS', 'Sweet spot 3_×_8_min · 1h_30m · 94_TSS'],
  ['Keep building to 22 August', 'Keep building to 22_August'],
  ['2 sets in 3 Weeks, 5 more to go', '2 sets in 3 Weeks, 5 more to go'],
])('"%s" can break only between its figures', (text, joined) => {
  expect(keepFiguresWhole(text)).toBe(joined.replaceAll('_', '\u00a0'));
});
