import { MaxBufferError } from 'get-stream';

import { LIMITS } from '@/contract/limits';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';
import { readRideFile } from '@/server/ride-files/read-ride-file';
import { largerThan } from '@/server/ride-files/refusals';

import { expectSuccess, type SourceApi } from './source-http';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export const NO_SAMPLES: Refusal = { refusal: 'It was entered by hand, or has no recorded samples.' };
export const NOT_A_RIDE: Refusal = { refusal: "It isn't a ride." };
export const TOO_LARGE = largerThan(LIMITS.sourceReplyBytes);
export const ELSEWHERE: Refusal = {
  refusal: "Its file is at an address that this server doesn't download from.",
};

/** `url` comes from outside, so it is fetched only from one of `origins`. */
export async function downloadRideFile(
  api: SourceApi,
  url: string,
  origins: string[],
): Promise<Buffer | Refusal> {
  if (!origins.some((origin) => new URL(origin).origin === new URL(url).origin)) return ELSEWHERE;
  try {
    return expectSuccess(await api({ url, timeoutMs: DOWNLOAD_TIMEOUT_MS })).body;
  } catch (error) {
    if (error instanceof Error && error.cause instanceof MaxBufferError) return TOO_LARGE;
    throw error;
  }
}

/** The rider names a ride and marks it as an e-bike's at the source, after the device wrote the file. */
export async function readDownload(
  file: Buffer | Refusal,
  { name, device, isEbike }: Pick<Recording, 'name' | 'device' | 'isEbike'>,
): Promise<Recording[] | Refusal> {
  const legs = isRefusal(file) ? file : await readRideFile(file);
  if (isRefusal(legs)) return legs;
  return legs.map((leg) => ({
    ...leg,
    name: name ?? leg.name,
    device: device ?? leg.device,
    isEbike: isEbike || leg.isEbike,
  }));
}
