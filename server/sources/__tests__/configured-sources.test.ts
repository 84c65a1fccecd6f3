import { expect, it } from 'vitest';

import { configuredSources } from '../configured-sources';

const GARMIN_KEYS = {
  GARMIN_CLIENT_ID: 'id',
  GARMIN_CLIENT_SECRET: 'secret',
  GARMIN_WEBHOOK_SECRET: 'w'.repeat(32),
};

it('offers only the sources whose keys are set', () => {
  expect(configuredSources(GARMIN_KEYS)).toMatchObject({
    strava: null,
    garmin: { provider: 'garmin' },
    wahoo: null,
  });
});

it("gives Garmin's history only on the Enterprise tier", () => {
  expect(configuredSources(GARMIN_KEYS).garmin?.history).toBe('none');
  expect(configuredSources({ ...GARMIN_KEYS, GARMIN_TIER: 'enterprise' }).garmin?.history).toBe('pushed');
});

it.each([
  { GARMIN_CLIENT_SECRET: undefined },
  { GARMIN_WEBHOOK_SECRET: 'short' },
  { GARMIN_API_URL: 'nowhere' },
])('names the setting at fault in %o', (change) => {
  expect(() => configuredSources({ ...GARMIN_KEYS, ...change })).toThrow(Object.keys(change)[0]);
});
