import { expect, test } from 'vitest';

import { openContext } from '../context';
import { configuredServices } from '../services';
import { readSettings } from '../settings';

const least = {
  DATABASE_URL: 'postgres://localhost/pacewright?host=/no/such/folder',
  SECRET_KEY: 'k'.repeat(32),
};

test('with only the two required settings, every outside service is off', () => {
  expect(readSettings(least)).toMatchObject({
    PORT: 4000,
    TRIAL_DAYS: 14,
    PUBLIC_URL: 'http://localhost:4000',
  });
  expect(configuredServices(least)).toMatchObject({
    model: null,
    mailer: null,
    push: null,
    receipts: null,
  });
});

test.each([
  [{ SECRET_KEY: undefined }, 'SECRET_KEY: must be set'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY: must be at least 32 characters'],
  [{ DATABASE_URL: undefined }, 'DATABASE_URL: must be'],
  [{ PORT: 'eighty' }, 'PORT:'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM: must be set with SMTP_URL'],
  [{ MODEL_URL: 'localhost:8080', MODEL_NAME: 'any' }, 'MODEL_URL: must be an http or https address'],
])('%o stops the start and names the setting', (change, message) => {
  expect(() => readSettings({ ...least, ...change })).toThrow(message);
});

test('a database that is out of reach gives one sentence that says what to set', async () => {
  await expect(openContext(readSettings(least), configuredServices(least))).rejects.toThrow(
    /^PostgreSQL can't be reached: set DATABASE_URL/,
  );
});
