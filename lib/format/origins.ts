import { parseISO } from 'date-fns/parseISO';

import type { RideSummary } from '@/contract/rides';
import { daysBetween, type LocalDate, toLocalDate } from '@/domain/calendar';
import { isSource } from '@/domain/ride/recording';

import { formatDate, formatDay } from './dates';
import { joinFacts } from './facts';
import { formatTss } from './numbers';

export const SOURCE_NAMES = { strava: 'Strava', garmin: 'Garmin', wahoo: 'Wahoo' } as const;

type Origin = Pick<RideSummary, 'provider' | 'device'>;

/** "Garmin Edge 530", "Garmin Edge 530 via Strava", "Wahoo" or "Ride file". */
export function formatOrigin({ provider, device }: Origin): string {
  if (provider === 'manual') return 'Logged by hand';
  if (provider === 'file') return device ?? 'Ride file';
  const source = SOURCE_NAMES[provider];
  if (!device) return source;
  return device.startsWith(source) ? device : `${device} via ${source}`;
}

/** Null for a ride outdoors, or one that doesn't say. */
export function formatSetting({ isIndoor, isVirtual }: RideSummary): string | null {
  if (isVirtual) return 'Virtual';
  return isIndoor ? 'Indoors' : null;
}

/** "64 TSS", "about 52 TSS" for an estimate, or "No TSS". */
export function formatRideLoad({ tss, tssBasis }: Pick<RideSummary, 'tss' | 'tssBasis'>): string {
  if (tssBasis === 'none') return 'No TSS';
  return tssBasis === 'feel' ? `about ${formatTss(tss)}` : formatTss(tss);
}

/** The credit that Garmin and Strava ask for beside anything worked out from their rides. It may be empty. */
export function formatDerivedCredit(rides: Origin[]): string {
  const synced = rides.filter(({ provider }) => isSource(provider));
  return joinFacts(
    synced.some((ride) => formatOrigin(ride).includes(SOURCE_NAMES.garmin)) &&
      'Derived in part from Garmin device data',
    synced.some(({ provider }) => provider === 'strava') && 'Powered by Strava',
  );
}

/** "Last sync today, 18:05", or "Last sync Tue 11 May, 18:05". */
export function formatLastSync(instant: string | null, today: LocalDate): string {
  if (!instant) return 'Not synced yet';
  const date = toLocalDate(parseISO(instant));
  const day = formatDay(date, today);
  return `Last sync ${daysBetween(date, today) <= 1 ? day.toLowerCase() : day}, ${formatDate(instant, 'time')}`;
}
