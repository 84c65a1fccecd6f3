import { deflateSync, inflateSync } from 'node:zlib';

import type { RideSamples } from '@/domain/ride/samples';

import type { Queryable } from '../db/database';
import { type CopyRow, rideCopies, type RideRow } from '../db/schema/rides';
import { found } from '../http/api-error';
import { copiesFrom } from './copies';

type StoredSamples = Pick<CopyRow, 'stretches' | 'powerStream' | 'hrStream'>;

export function packSamples({ stretches, power, hr }: RideSamples): StoredSamples {
  return { stretches, powerStream: power && deflateSync(power), hrStream: hr && deflateSync(hr) };
}

export function unpackSamples({ stretches, powerStream, hrStream }: StoredSamples): RideSamples {
  return {
    stretches,
    // Copied, because zlib's result is a view into a larger buffer.
    power: powerStream && new Int16Array(new Uint8Array(inflateSync(powerStream)).buffer),
    hr: hrStream && new Uint8Array(inflateSync(hrStream)),
  };
}

/** The samples of the ride's counted copy, without power where the ride counts none. */
export async function readSamples(db: Queryable, ride: RideRow): Promise<RideSamples> {
  const { stretches, powerStream, hrStream } = rideCopies;
  const [stored] = await db
    .select({ stretches, powerStream, hrStream })
    .from(rideCopies)
    .where(copiesFrom(rideCopies, ride.userId, ride.provider, [ride.externalId]));
  const samples = unpackSamples(found(stored, 'ride'));
  return ride.powerSec > 0 ? samples : { ...samples, power: null };
}
