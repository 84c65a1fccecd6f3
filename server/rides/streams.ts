import { deflateSync, inflateSync } from 'node:zlib';

import { partition } from 'es-toolkit';

import { mergeSamples } from '@/domain/ride/duplicates';
import type { RideSamples } from '@/domain/ride/samples';

import type { Queryable } from '../db/database';
import type { CopyRow, RideRow } from '../db/schema/rides';
import { found } from '../http/api-error';
import { isSameOrigin, readCopies } from './copies';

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

/** The samples of all the ride's copies as one, without a sensor that the ride doesn't count. */
export async function readSamples(db: Queryable, ride: RideRow): Promise<RideSamples> {
  const copies = await readCopies(db, [ride.id]);
  const [[counted], others] = partition(copies, (copy) => isSameOrigin(copy, ride));
  const { stretches, power, hr } = mergeSamples(
    unpackSamples(found(counted, 'ride')),
    others.map(unpackSamples),
  );
  return { stretches, power: ride.powerSec > 0 ? power : null, hr: ride.hrSec > 0 ? hr : null };
}
