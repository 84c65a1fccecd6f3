import { Readable } from 'node:stream';

import { expect, test } from 'vitest';

import { listingsFor } from '@/server/imports/strava-index';

const ROWS = [
  ['ID', 'Date', 'Nom', 'Type', 'Description', 'Fichier', 'Distance'],
  [
    '1',
    '"27 févr. 2027, 09:00"',
    '"Côte; ""raide"", deux fois"',
    'Vélo',
    '"Deux\nlignes"',
    'activities/11.fit.gz',
    '"30,5"',
  ],
  ['2', '"26 févr. 2027, 09:00"', 'Footing', 'Course à pied', '', 'activities/12.gpx', '8'],
];
const saved = (delimiter: string) => ROWS.map((row) => row.join(delimiter)).join('\r\n');
const read = (csv: string | Buffer, paths = ['export/activities/11.fit', 'export/activities/12.gpx']) =>
  listingsFor(paths, () => Readable.from([Buffer.from(csv)]));

test.each([
  ['as Strava writes it', saved(',')],
  ['with semicolons and a byte-order mark', `\uFEFF${saved(';')}`],
  ['with tabs, as UTF-16', Buffer.from(`\uFEFF${saved('\t')}`, 'utf16le')],
  ['with mixed line ends', `${saved(',').replace('\r\n', '\r')}\n`],
  ['under a separator hint and an empty row', `sep=;\n;;;\n${saved(';')}`],
  ['with its columns in another order', ROWS.map((row) => row.toReversed()).join('\n')],
  ['with a space after each comma', saved(', ')],
])("reads an export's index %s", async (_, csv) => {
  expect(await read(csv)).toEqual([
    { name: 'Côte; "raide", deux fois', sport: 'Vélo' },
    { name: 'Footing', sport: 'Course à pied' },
  ]);
});

test.each([
  ["isn't Unicode", Buffer.from(saved(';'), 'latin1')],
  ['has an unknown separator', saved('|')],
  ['is one endless cell', `"${'x'.repeat(1e6)}`],
])('refuses an export whose index %s, and says what to do', async (_, csv) => {
  expect(await read(csv)).toEqual({ refusal: expect.stringContaining('CSV UTF-8') });
});

test("passes over an activities.csv that isn't Strava's", async () => {
  expect(await read('a,b', ['ride.fit'])).toEqual([null]);
});
