import { z } from 'zod';

import { SOURCE_PROVIDERS } from '@/domain/ride/recording';

import { instantField } from './fields';
import type { Routes } from './route';

export const CONNECTION_STATUSES = ['linked', 'expired', 'revoked'] as const;
export const providerField = z.enum(SOURCE_PROVIDERS, 'The source must be strava, garmin or wahoo.');

const LINK_RESULTS = ['linked', 'refused', 'missing_scope', 'taken', 'failed'] as const;
export type LinkResult = (typeof LINK_RESULTS)[number];

const connectionSchema = z.object({
  provider: providerField,
  status: z.enum([...CONNECTION_STATUSES, 'unlinked']),
  lastSyncAt: instantField.nullable(),
  givesHistory: z.boolean(),
  takesWorkouts: z.boolean(),
  sendsWorkouts: z.boolean().describe("The rider agreed to keep the next 7 days on this source's calendar."),
  history: z
    .object({
      status: z
        .enum(['running', 'waiting', 'done'])
        .describe('Waiting is a pause for a rate limit or an outage.'),
      found: z.int(),
      added: z.int(),
      duplicates: z.int(),
      refused: z.array(z.object({ name: z.string(), reason: z.string() })),
    })
    .nullable()
    .describe('The latest import of the last 90 days.'),
  missed: z
    .array(
      z.object({
        kind: z.enum(['ride', 'gap']).describe('A gap is a time in which the link was broken.'),
        name: z.string().nullable(),
        from: instantField,
        to: instantField.nullable().describe('Null while the link is still broken.'),
      }),
    )
    .describe(
      "What the source has and the server can't fetch, oldest first. A ride leaves once its file is added.",
    ),
});
export type Connection = z.infer<typeof connectionSchema>;

const params = z.object({ provider: providerField });

export const connectionRoutes = {
  getConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'Each configured ride source and its link',
    access: 'account',
    reply: z.object({ connections: z.array(connectionSchema) }),
  },
  startLink: {
    method: 'POST',
    path: '/connections/:provider/link',
    summary: "Get the address of a source's consent page",
    access: 'rider',
    params,
    body: z.object({
      returnUrl: z
        .url()
        .max(500)
        .describe("The app's own deep link or web address. It is opened with `provider` and `ticket`."),
    }),
    reply: z.object({ url: z.string() }),
  },
  finishLink: {
    method: 'PUT',
    path: '/connections/:provider/link',
    summary: 'Redeem the ticket that the return link carried',
    access: 'rider',
    params,
    body: z.object({
      ticket: z.string().max(4000).describe('Works once, for the rider who started the link.'),
    }),
    reply: z.object({ result: z.enum(LINK_RESULTS) }),
  },
  importHistory: {
    method: 'POST',
    path: '/connections/:provider/history',
    summary: 'Import the last 90 days again',
    access: 'rider',
    params,
  },
  sendWorkouts: {
    method: 'PUT',
    path: '/connections/:provider/calendar',
    summary: 'Give or withdraw consent to send workouts',
    access: 'rider',
    params,
    body: z.object({ sendsWorkouts: z.boolean() }),
  },
  dismissMissedRides: {
    method: 'DELETE',
    path: '/connections/:provider/missed',
    summary: "Stop showing what couldn't be fetched",
    access: 'rider',
    params,
  },
  unlink: {
    method: 'DELETE',
    path: '/connections/:provider',
    summary: 'Revoke a link, keeping or removing its rides',
    access: 'rider',
    params,
    query: z.object({ rides: z.enum(['keep', 'remove']).default('keep') }),
  },
} as const satisfies Routes;
