import { compareDesc } from 'date-fns/compareDesc';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance } from 'fastify';

import type { SourceProvider } from '@/domain/ride/recording';
import type { Clock } from '@/server/services';
import type { Environment } from '@/server/settings';

import type { Athlete } from './athletes';
import type { StandInRide } from './stand-in-ride';

export const STAND_IN_KEYS = {
  clientId: 'pacewright-dev',
  clientSecret: 'a-secret-for-development-only',
  webhookSecret: 'a-webhook-secret-for-development-only',
};

/** A query, a form or a path's parameters. */
export type Fields = Record<string, string>;
export type WithFields = { Querystring: Fields; Params: Fields; Body: Fields };

export interface Switches {
  isDown: boolean;
  delayMs: number;
  /** Our registration has lapsed, which is no rider's fault. */
  refusesOurKeys: boolean;
  dropsWebhooks: boolean;
  /** Calls allowed in the source's shortest window. */
  callLimit: number;
  /** Days of stock rides that a new athlete starts with. */
  stockDays: number;
  /** Garmin's tier with backfill. */
  isEnterprise: boolean;
}

/** One running stand-in, as its protocol sees it. */
export interface Site {
  url(): string;
  clock: Clock;
  switches: Switches;
  athletes: Map<string, Athlete>;
  /** Consents that haven't been exchanged yet, by code. */
  consents: Map<string, { athlete: Athlete; query: Fields }>;
  window: { index: number; calls: number };
  /** Posts to Pacewright's webhook, and rejects unless the answer is 200. */
  notify(body: object): Promise<void>;
}

export type RideChange = 'create' | 'rename' | 'retype' | 'delete';

export interface Protocol {
  provider: SourceProvider;
  name: string;
  consentPath: string;
  /** The ticks on the consent page. Each grants one or more scopes. */
  permissions: { label: string; scopes: string[] }[];
  environment(site: Site): Environment;
  register(app: FastifyInstance, site: Site): void;
  /** The webhook bodies, if any, that tell of a change. */
  rideNotices(site: Site, athlete: Athlete, ride: StandInRide, change: RideChange): object[];
  accessNotices(site: Site, athlete: Athlete): object[];
}

export function countCall(
  site: Site,
  windowSec: number,
): { calls: number; isRefused: boolean; resetSec: number } {
  const now = getUnixTime(site.clock.now());
  const index = Math.floor(now / windowSec);
  const calls = site.window.index === index ? site.window.calls + 1 : 1;
  site.window = { index, calls };
  return { calls, isRefused: calls > site.switches.callLimit, resetSec: (index + 1) * windowSec - now };
}

export function newestFirst<Item>(items: Item[], startOf: (item: Item) => Date): Item[] {
  return items.toSorted((a, b) => compareDesc(startOf(a), startOf(b)));
}

export function pageOf<Item>(items: Item[], { page = '1', per_page = '30' }: Fields): Item[] {
  return items.slice((Number(page) - 1) * Number(per_page), Number(page) * Number(per_page));
}
