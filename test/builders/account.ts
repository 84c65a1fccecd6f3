import type { Account, Profile } from '@/contract/account';
import type { Session } from '@/contract/auth';
import { NO_FEATURES, OLDEST_API_VERSION, type ServerFeatures } from '@/contract/features';
import type { Subscription } from '@/contract/subscription';

export const RIDER_ID = '00000000-0000-4000-8000-00000000000a';
/** A Thursday. */
export const TODAY = '2027-05-13';

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return {
    weightKg: 72,
    level: 'intermediate',
    timeZone: 'Europe/London',
    units: 'metric',
    ftpW: 250,
    thresholdHr: 160,
    maxHr: 180,
    isByFeel: false,
    personaId: 'data',
    notificationsOn: true,
    ...changes,
  };
}

export function aSubscription(changes: Partial<Subscription> = {}): Subscription {
  return {
    state: 'trial',
    trialEndsAt: '2027-05-23T12:00:00.000Z',
    renewsAt: null,
    isGranted: false,
    daysLeft: 10,
    ...changes,
  };
}

export function anAccount(changes: Partial<Account> = {}): Account {
  return {
    id: RIDER_ID,
    email: 'rider@example.com',
    today: TODAY,
    now: new Date(`${changes.today ?? TODAY}T12:00`).toISOString(),
    profile: aProfile(),
    estimated: [],
    availability: [
      { weekday: 2, minutes: 75, isGroupRide: false },
      { weekday: 4, minutes: 75, isGroupRide: false },
      { weekday: 6, minutes: 150, isGroupRide: false },
    ],
    goal: {
      kind: 'event',
      eventName: 'Three Valleys Sportive',
      eventDate: '2027-06-20',
      eventType: 'sportive',
    },
    subscription: aSubscription(),
    ...changes,
  };
}

/** Signed up, and not yet through onboarding. */
export function aNewAccount(): Account {
  return anAccount({ profile: null, availability: [], goal: null, subscription: null });
}

/** A server with every service set up. */
export function someFeatures(changes: Partial<ServerFeatures> = {}): ServerFeatures {
  return {
    hasSources: true,
    hasPurchases: true,
    hasPush: true,
    hasMail: true,
    contact: 'help@example.com',
    oldestApiVersion: OLDEST_API_VERSION,
    ...changes,
  };
}

/** A server with only its required settings. */
export function bareFeatures(changes: Partial<ServerFeatures> = {}): ServerFeatures {
  return { ...NO_FEATURES, ...changes };
}

export function aSession(changes: Partial<Session> = {}): Session {
  return { token: 'session-token', riderId: RIDER_ID, deviceCredential: 'device-credential', ...changes };
}
