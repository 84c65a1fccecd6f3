import fc from 'fast-check';
import { expect, test } from 'vitest';

import { onboardingAnswers } from '@/test/builders/onboarding';

import { onboardingSchema } from '../account';
import { weightKgField } from '../fields';

test('a weight reads the same with a decimal comma, stray spaces or its unit', () => {
  const typing = fc.tuple(
    fc.integer({ min: 300, max: 2500 }),
    fc.constantFrom('.', ','),
    fc.constantFrom('', ' ', 'kg', ' KG '),
  );
  fc.assert(
    fc.property(typing, ([tenths, mark, suffix]) => {
      expect(weightKgField.parse(` ${(tenths / 10).toFixed(1).replace('.', mark)}${suffix}`)).toBe(
        tenths / 10,
      );
    }),
  );
});

test.each([
  [{ profile: { weightKg: 29 } }, 'Weight must be from 30 to 250 kg.'],
  [{ profile: { weightKg: '160 lb' } }, 'Weight must be from 30 to 250 kg.'],
  [{ profile: { ftpW: '601' } }, 'FTP must be from 40 to 600 W.'],
  [{ profile: { ftpW: '', thresholdHr: null } }, 'Enter your FTP or your threshold heart rate.'],
  [
    { profile: { thresholdHr: 180, maxHr: 180 } },
    'Threshold heart rate must be below your maximum of 180 bpm.',
  ],
  [{ profile: { timeZone: '+01:00' } }, 'The time zone must be an IANA name, such as Europe/Paris.'],
  [{ availability: [] }, 'Choose at least one training day.'],
  [{ availability: [{ weekday: 1, minutes: 20 }] }, 'A training day must be from 30 to 480 minutes.'],
])('%j is refused with the rule', (change, message) => {
  expect(onboardingSchema.safeParse(onboardingAnswers(change)).error.issues).toMatchObject([{ message }]);
});
