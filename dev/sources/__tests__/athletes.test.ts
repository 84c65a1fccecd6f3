import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished } from 'vitest';

import { addAthlete, openAthleteStore, withNewId } from '../athletes';
import { stockRides } from '../stand-in-ride';

it('keeps athletes and their rides across a restart', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'athletes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'state');
  const store = openAthleteStore(file);
  const athlete = addAthlete(store.athletes.wahoo, stockRides(new Date('2027-03-01'), 14).map(withNewId));
  store.save();

  expect(athlete.rides).toHaveLength(8);
  expect(openAthleteStore(file).athletes.wahoo.get(athlete.id)).toEqual(athlete);
});
