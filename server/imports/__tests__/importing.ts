import { eq } from 'drizzle-orm';
import { expect } from 'vitest';

import { importChunks } from '@/server/db/schema/imports';
import { pointsOf, RIDE_START } from '@/test/builders/recording';
import { type NamedFiles, uploadForm } from '@/test/builders/ride-files';
import type { TestRider, TestServer } from '@/test/server/test-server';

export const daysAgo = (days: number, sec = 60) =>
  pointsOf([{ sec, power: 250, hr: 140 }], RIDE_START - days * 86_400);

export const refused = (name: string, reason: string) => ({
  name,
  outcome: 'refused',
  reason: expect.stringContaining(reason),
});
export const added = (name: string) => ({ name, outcome: 'added', rideId: expect.any(String) });

export function upload(rider: TestRider, files: NamedFiles) {
  return rider.call('importRides', { body: uploadForm(files) });
}

/** Imports the files for a new rider. */
export async function importFor(server: TestServer, files: NamedFiles) {
  const rider = await server.onboard();
  const params = await upload(rider, files);
  await server.drain();
  return { rider, ...(await rider.call('getRideImport', { params })) };
}

export function chunksOf({ ctx }: TestServer, rider: TestRider) {
  return ctx.db.$count(importChunks, eq(importChunks.userId, rider.id));
}
