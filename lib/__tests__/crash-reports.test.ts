import * as Sentry from '@sentry/react-native';

import { reportCrash, startCrashReports } from '../crash-reports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';
const settle = () => new Promise((resolve) => setTimeout(resolve));

function startWith(dsn: string) {
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  startCrashReports();
}

test('without a DSN, Sentry is neither started nor told', async () => {
  startWith('');
  reportCrash(new Error('Lost'));
  await settle();
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a crash is reported even when it comes before Sentry has loaded', async () => {
  const error = new Error('Early');
  startWith(DSN);
  reportCrash(error);
  await settle();
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('an event keeps the kind and place of the error, and no email, token or ride data', async () => {
  startWith(DSN);
  await settle();
  const [{ beforeSend, enableNative }] = jest.mocked(Sentry.init).mock.calls[0];
  expect(enableNative).toBe(false);
  const stacktrace = { frames: [{ function: 'RideScreen', lineno: 12 }] };
  const secrets = 'rider@example.com Bearer secret-token Morning loop';

  const sent = await beforeSend?.(
    {
      type: undefined,
      message: secrets,
      user: { email: secrets },
      request: { url: secrets, headers: { Authorization: secrets } },
      breadcrumbs: [{ message: secrets }],
      extra: { secrets },
      contexts: { ride: { secrets } },
      exception: {
        values: [
          {
            type: 'TypeError',
            value: secrets,
            stacktrace,
            mechanism: { type: 'onerror', data: { secrets } },
          },
        ],
      },
    },
    {},
  );

  expect(sent?.exception?.values).toMatchObject([{ type: 'TypeError', stacktrace }]);
  expect(JSON.stringify(sent)).not.toMatch(/rider@|secret-token|Morning/);
});
