import { z } from 'zod';

import { idField, idParams } from './fields';
import type { Routes } from './route';

export const IMPORT_OUTCOMES = ['added', 'duplicate', 'refused'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

const importedFileSchema = z.object({
  name: z.string(),
  outcome: z.enum(IMPORT_OUTCOMES),
  rideId: idField.optional(),
  reason: z.string().optional(),
  isDeleted: z.boolean().optional().describe('Its ride has been deleted since.'),
});
export type ImportedFile = z.infer<typeof importedFileSchema>;

const rideImportSchema = z.object({
  status: z
    .enum(['running', 'done'])
    .describe('Done once scores, loads, records and adaptation reflect the rides.'),
  progress: z.number().describe('From 0 to 1.'),
  files: z.array(importedFileSchema),
});
export type RideImport = z.infer<typeof rideImportSchema>;

export const importRoutes = {
  importRides: {
    method: 'POST',
    path: '/ride-imports',
    summary: 'Upload FIT, TCX or GPX files, gzipped or not, or export archives',
    access: 'subscriber',
    body: 'multipart',
    reply: idParams,
  },
  getRideImport: {
    method: 'GET',
    path: '/ride-imports/:id',
    summary: "An import's progress and result",
    access: 'subscriber',
    params: idParams,
    reply: rideImportSchema,
  },
} as const satisfies Routes;
