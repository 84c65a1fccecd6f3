import { pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';

import { LIMITS } from '@/contract/limits';
import { cleanLabel } from '@/domain/ride/label';

import type { Listing } from '../ride-files/read-ride-file';

export const STRAVA_INDEX = /(^|\/)activities\.csv$/;
const LISTED_PATH = /^activities\/([^/\s]+)$/;
const USUAL_COLUMNS = { 'Activity Name': 2, 'Activity Type': 3 };

/** Headers are in the rider's language, but the first few columns keep their places. */
function cell(header: string[], row: string[], title: keyof typeof USUAL_COLUMNS): string | null {
  return cleanLabel(row.at(header.includes(title) ? header.indexOf(title) : USUAL_COLUMNS[title]) ?? null);
}

/** What a Strava export's activities.csv says about each file, by the file's name. */
export function readStravaIndex(csv: AsyncIterable<Buffer>): Promise<Map<string, Listing>> {
  const parser = parse({ bom: true, relaxColumnCount: true, relaxQuotes: true, skipEmptyLines: true });
  return pipeline(csv, parser, async (rows: AsyncIterable<string[]>) => {
    const listings = new Map<string, Listing>();
    let header: string[] | undefined;
    for await (const row of rows) {
      header ??= row;
      const [fileName] = row.flatMap((text) => LISTED_PATH.exec(text)?.[1] ?? []);
      if (!fileName || listings.size >= LIMITS.archiveEntries) continue;
      listings.set(fileName, {
        name: cell(header, row, 'Activity Name'),
        sport: cell(header, row, 'Activity Type') ?? '',
      });
    }
    return listings;
  });
}
