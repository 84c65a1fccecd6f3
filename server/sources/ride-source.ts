import type { Recording, SourceProvider } from '@/domain/ride/recording';
import type { Refusal } from '@/domain/ride/refusal';

import type { SourceCalendar } from './calendar/source-calendar';
import type { SourceApi, SourceReply } from './wire/source-http';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface IssuedTokens extends Tokens {
  expiresInSec: number;
}

export interface Grant {
  tokens: IssuedTokens;
  athleteId: string;
  mayWriteWorkouts: boolean;
  /** How far back a source that pushes its history is sure to reach under this grant. */
  resentDays?: number;
}

export interface Consent {
  state: string;
  redirectUri: string;
  /** For PKCE. */
  verifier: string;
}

/** A ride as a listing or a webhook names it. */
export interface SourceRide {
  externalId: string;
  name?: string | null;
  startAt?: Date;
  /** Any JSON that the adapter will need to fetch the samples. */
  summary?: unknown;
}

export interface AwaitedRide extends Required<SourceRide> {
  /** How many fetches of it have failed so far. */
  failures: number;
  /** Runs `download` unless an earlier try got the file, and keeps the file until the ride is stored. */
  downloadOnce(download: () => Promise<Buffer | Refusal>): Promise<Buffer | Refusal>;
}

export type SourceEvent = { athleteId: string } & (
  | { kind: 'ride'; ride: SourceRide }
  | { kind: 'renamed'; externalId: string; name: string }
  | { kind: 'retyped' | 'deleted'; externalId: string }
  | { kind: 'access_changed' }
);

export interface RateUsage {
  /** Fixed windows, counted from midnight UTC. */
  windows: { sec: number; usedShare: number }[];
  /** 0 when the reply names no wait. */
  waitSec: number;
}

export interface RideSource {
  provider: SourceProvider;
  /** Pushed history is asked for by `listRides`, which lists nothing, and then arrives by webhook. */
  history: 'listed' | 'pushed' | 'none';
  calendar?: SourceCalendar;

  authorizeUrl(consent: Consent): string;
  /** `scope` is what the consent page sent back. Null when the rider withheld their rides. */
  exchange(code: string, consent: Consent, scope?: string): Promise<Grant | null>;
  /** Null when the rider's grant is dead. Any other failure throws. */
  refresh(refreshToken: string): Promise<IssuedTokens | null>;
  revoke(api: SourceApi, tokens: Tokens): Promise<void>;
  /** Throws `AccessLost` unless rides can still be read. */
  checkAccess(api: SourceApi): Promise<void>;

  /** Cycling only. */
  listRides(api: SourceApi, since: Date, now: Date): Promise<SourceRide[]>;
  /** One recording for each bike leg. Throws where a later try might succeed. */
  fetchStreams(api: SourceApi, ride: AwaitedRide): Promise<Recording[] | Refusal>;
  /** Called on any sign of a deletion, and says whether the ride is really gone. */
  onDeleted(api: SourceApi, externalId: string): Promise<boolean>;
  /** The ride's page, where the source asks for a link to it. */
  pageUrl?(externalId: string): string;

  /** The last part of the webhook's path. */
  webhookSecret: string;
  /** Throws on a body that the source can't have sent. */
  readWebhook(body: unknown): SourceEvent[];
  /** The reply to the source's test of a new webhook. Throws as `readWebhook` does. */
  answerHandshake?(query: unknown): object;

  lacksPermission(reply: SourceReply): boolean;
  /** Whose calls count together towards the source's rate limits. */
  limitsCallsOf: 'everyone' | 'each rider';
  rateUsage(headers: Headers): RateUsage;
}
