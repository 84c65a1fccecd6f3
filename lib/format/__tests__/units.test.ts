import { DISTANCE_UNITS, ELEVATION_UNITS, readTypedLength } from '../units';

it.each([
  ['170', 170_000],
  [' 170,5 KM', 170_500],
  ['0.850', 850],
  ['1 200', 1_200_000],
  ['1,200', null],
  ['100 mi', null],
  ['-5', null],
])('reads a distance typed as "%s"', (typed, metres) => {
  expect(readTypedLength(typed, DISTANCE_UNITS.metric)).toBe(metres);
});

it.each(['3400', '3,400', '3.400 m', '3 400', '3’400'])('reads climbing typed as "%s"', (typed) => {
  expect(readTypedLength(typed, ELEVATION_UNITS.metric)).toBe(3400);
});
