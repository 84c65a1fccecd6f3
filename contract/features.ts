import { z } from 'zod';

import type { Routes } from './route';

/** Of this contract. An app carries the number that it was built with. */
export const API_VERSION = 2;
/** Raise both numbers with any change that apps already on phones would misread. Those then ask to be updated. */
export const OLDEST_API_VERSION = 1;

const featuresSchema = z.object({
  hasSources: z.boolean().describe('At least one ride source can be linked.'),
  hasPurchases: z.boolean().describe("A store's receipts can be checked."),
  hasPush: z.boolean(),
  hasMail: z.boolean().describe('Without mail, the operator gives out codes for new passwords.'),
  contact: z.string().nullable().describe("The operator's email or web address."),
  oldestApiVersion: z.int().describe('An app built for an older API must be updated.'),
});
export type ServerFeatures = z.infer<typeof featuresSchema>;

export const NO_FEATURES: ServerFeatures = {
  hasSources: false,
  hasPurchases: false,
  hasPush: false,
  hasMail: false,
  contact: null,
  oldestApiVersion: OLDEST_API_VERSION,
};

export const featureRoutes = {
  getFeatures: {
    method: 'GET',
    path: '/features',
    summary: 'What this server offers, and how to reach its operator',
    access: 'public',
    reply: featuresSchema,
  },
} as const satisfies Routes;
