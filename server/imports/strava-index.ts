import { posix } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { parse } from 'csv-parse';

import { cleanLabel } from '@/domain/ride/label';
import type { Refusal } from '@/domain/ride/refusal';

import type { Listing } from '../ride-files/read-ride-file';
import { isNamedRide, sportNamed } from '../ride-files/sport';
import { ifDamaged } from './file-content';

export const STRAVA_INDEX = /(^|\/)activities\.csv$/i;
const ACTIVITY_PATH = /(?:^|\/)activities[/\\]([^/\\,;\t"]+)$/i;
/** Titles are in the rider's language. In one that these miss, the columns are where Strava puts them. */
const NAME_TITLE = /\bname\b|\bnom|naam|\bnama\b|название|名/;
const SPORT_TITLE = /type|ätsart|sportart|tipo|jenis|тип|タイプ|类型|類型/;
const USUAL_COLUMNS = { name: 2, sport: 3 };
/** Strava writes commas. A spreadsheet saves the file again with whichever its locale uses. */
const DELIMITERS = [',', ';', '\t'];
const MAX_ROW_CHARS = 2 ** 18;

const UNREADABLE: Refusal = {
  refusal:
    "The export's activities.csv can't be read, so rides can't be told from other sports. " +
    'Add the ZIP as Strava sent it, or save that file as CSV UTF-8.',
};

type Columns = typeof USUAL_COLUMNS;

function columnsTitled(titles: string[]): Columns | undefined {
  const [name, sport] = [NAME_TITLE, SPORT_TITLE].map((title) =>
    titles.findIndex((text) => title.test(text)),
  );
  return sport < 0 ? undefined : { name, sport };
}

function listingIn(row: string[], { name, sport }: Columns): Listing {
  const cell = (column: number): string | null =>
    ACTIVITY_PATH.test(row[column]) ? null : cleanLabel(row[column] ?? null);
  return { name: cell(name), sport: cell(sport) ?? '' };
}

/** A file is still the listed one when the rider has unpacked it. */
function keyOf(path: string): string {
  return posix.basename(path).toLowerCase().replace(/\.gz$/, '');
}

function readListings(
  csv: AsyncIterable<Buffer>,
  delimiter: string,
  fileNames: Set<string>,
): Promise<Map<string, Listing>> {
  const parser = parse({
    delimiter,
    recordDelimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relaxColumnCount: true,
    relaxQuotes: true,
    skipEmptyLines: true,
    maxRecordSize: MAX_ROW_CHARS,
  });
  return pipeline(csv, parser, async (rows: AsyncIterable<string[]>) => {
    const listings = new Map<string, Listing>();
    let columns: Columns | undefined;
    for await (const row of rows) {
      const cells = row.map((text) => text.trim().toLowerCase());
      const fileName = cells
        .map((text) => keyOf(ACTIVITY_PATH.exec(text)?.[1] ?? ''))
        .findLast((name) => fileNames.has(name));
      if (!fileName && listings.size === 0) columns ??= columnsTitled(cells);
      // The legs of a triathlon can share one file, and it is the bike leg that counts.
      if (fileName && !isNamedRide(sportNamed(listings.get(fileName)?.sport ?? ''))) {
        listings.set(fileName, listingIn(row, columns ?? USUAL_COLUMNS));
      }
    }
    return listings;
  });
}

/** Bytes that weren't UTF-8, or columns that have moved. */
function isGarbled(listings: Listing[]): boolean {
  const hasLostLetters = listings.some(({ name, sport }) => `${name}${sport}`.includes('\uFFFD'));
  const hasKeptLetters = listings.some(({ name, sport }) => /[^\0-\x7f\uFFFD]/.test(`${name}${sport}`));
  return (hasLostLetters && !hasKeptLetters) || !listings.some(({ sport }) => /^\D+$/.test(sport));
}

/** What a Strava export's activities.csv says about each of `paths`. `open` reads it from the start. */
export async function listingsFor(
  paths: string[],
  open: () => AsyncIterable<Buffer>,
): Promise<(Listing | null)[] | Refusal> {
  const fileNames = paths.map(keyOf);
  for (const delimiter of DELIMITERS) {
    const listings = await readListings(open(), delimiter, new Set(fileNames)).catch(ifDamaged(null));
    if (!listings?.size) continue;
    return isGarbled([...listings.values()])
      ? UNREADABLE
      : fileNames.map((name) => listings.get(name) ?? null);
  }
  return paths.some((path) => ACTIVITY_PATH.test(path)) ? UNREADABLE : paths.map(() => null);
}
