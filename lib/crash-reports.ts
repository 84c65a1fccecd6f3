import type { ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';

let sentry: Promise<{ captureException(error: unknown): string }> | undefined;

/** Keeps what failed and where. Any free text may quote a rider's data, so even the error's message goes. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  }));
  const build = { platform, release, dist, environment, sdk, debug_meta };
  return {
    type,
    event_id,
    timestamp,
    level,
    ...build,
    contexts: { os: event.contexts?.os },
    exception: { values },
  };
}

/** Sentry is large. With no DSN the bundler drops this branch, and with one a browser loads it after the app. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    sentry = import('@sentry/react-native').then((Sentry) => {
      Sentry.init({
        dsn,
        release: `pacewright@${Constants.expoConfig?.version}`,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        beforeSend: scrubEvent,
        // The native SDKs send crashes, hangs and sessions of their own, none of which pass through `beforeSend`.
        enableNative: false,
        enableNativeNagger: false,
      });
      return Sentry;
    });
  }
}

export function reportCrash(error: unknown): void {
  void sentry?.then((Sentry) => Sentry.captureException(error));
}
