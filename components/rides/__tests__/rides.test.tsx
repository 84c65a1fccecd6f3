import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import type { ImportedFile } from '@/contract/imports';
import { Backend } from '@/test/app/backend';
import { fillIn, press, see } from '@/test/app/gestures';
import { aPickedFile } from '@/test/app/phone-files';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { TODAY } from '@/test/builders/account';
import { aConnection } from '@/test/builders/connection';
import { aRide, RIDE_ID } from '@/test/builders/ride';
import { aScoredRide } from '@/test/builders/scored-ride';
import { idOf } from '@/test/builders/training';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const NO_RIDES = { rides: [], nextCursor: null };
const ADDED: ImportedFile = { name: 'evening.fit', outcome: 'added', rideId: RIDE_ID };
const REFUSED: ImportedFile = { name: 'pool.fit', outcome: 'refused', reason: 'This is a swim.' };

async function addFile(size = 1000) {
  const assets = [{ ...aPickedFile('export.zip'), size }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await press('Add a ride file');
}

describe('the list', () => {
  it('shows rides under their months, goes on to older pages, and opens one', async () => {
    const older = aRide({ id: idOf(202), name: 'Winter loop', localDate: '2026-12-30' });
    const backend = new Backend({
      getRides: ({ query }) =>
        query.cursor ? { rides: [older], nextCursor: null } : { rides: [aScoredRide()], nextCursor: 'next' },
    });
    const { getPathname } = await renderApp('/rides', { backend });

    await see('May 2027', 'December 2026', '2 rides in all');
    expect(screen.getByLabelText('Score 94 out of 100')).toBeOnTheScreen();
    await press(/Winter loop/);
    expect(getPathname()).toBe(`/rides/${older.id}`);
  });

  it('leads to Connect rides when it is empty', async () => {
    const { getPathname } = await renderApp('/rides', { backend: new Backend({ getRides: NO_RIDES }) });
    await see('Link a ride source to see rides.');
    await press('Connect rides');
    expect(getPathname()).toBe('/connect');
  });

  it('says which source needs reconnecting', async () => {
    const connections = [aConnection({ provider: 'wahoo', status: 'revoked' })];
    await renderApp('/rides', { backend: new Backend({ getConnections: { connections } }) });
    await see('Wahoo needs reconnecting');
  });

  it('shows saved rides offline, and opens no picker', async () => {
    const { backend } = await renderApp('/rides');
    await see('Evening ride');
    backend.goOffline();
    await restartApp('/rides', { backend });

    await see('Offline', 'Evening ride');
    await addFile();
    await see('Adding a ride file needs a connection.');
    expect(getDocumentAsync).not.toHaveBeenCalled();
  });
});

it('logs a ride by hand offline, once it knows how it felt, and sends it when back online', async () => {
  const { backend } = await renderApp('/rides');
  await press('Log a ride by hand');
  backend.goOffline();
  await fillIn('Riding time', '90');
  await press('Log ride');
  await see('Choose how it felt.');
  await press('Easy', 'radio');
  await see('That counts as about 54 TSS.');
  await press('Log ride');
  await see('1h 30m · Easy', 'Waiting to sync');

  backend.recover();
  await passTime(15_000);
  expect(backend.calls('logRide').at(-1)).toMatchObject({ body: { date: TODAY, minutes: 90, feel: 1 } });
  expect(screen.queryByText('Waiting to sync')).toBeNull();
});

describe('adding files', () => {
  it('goes from upload to result across a restart, refreshes the list and opens the ride', async () => {
    const backend = new Backend({
      getRides: NO_RIDES,
      getRideImport: { status: 'running', progress: 0.25, files: [] },
    });
    backend.delay('importRides', 2000);
    await renderApp('/rides', { backend });
    await addFile();
    await see('Uploading 1 file', '50%', 'Reading your rides', '25%');

    const { getPathname } = await restartApp('/rides', { backend });
    await see('Reading your rides');
    await passTime(1000);
    backend.answer('getRides', { rides: [aRide()], nextCursor: null });
    backend.answer('getRideImport', { status: 'done', progress: 1, files: [ADDED, REFUSED] });
    await see('Evening ride', '1 ride added', '1 refused', 'Refused: This is a swim.');

    const polls = backend.calls('getRideImport').length;
    await passTime(5000);
    expect(backend.calls('getRideImport')).toHaveLength(polls);
    await press(/evening.fit/);
    expect(getPathname()).toBe(`/rides/${RIDE_ID}`);
  });

  it("keeps the first upload's refusals beside the second's result, and notes a ride deleted since", async () => {
    const results = { [idOf(601)]: [REFUSED], [idOf(602)]: [ADDED] };
    const backend = new Backend({
      getRideImport: ({ params }) => ({ status: 'done', progress: 1, files: results[params.id] }),
    });
    await renderApp('/rides', { backend });
    await addFile();
    await see('1 refused');
    backend.answer('importRides', { id: idOf(602) });
    await addFile();
    await see('1 ride added from 2 uploads', 'Refused: This is a swim.');

    results[idOf(602)] = [{ ...ADDED, rideId: undefined, isDeleted: true }];
    await press(/evening.fit/);
    await press('Delete ride');
    await press('Delete');
    await see('Ride deleted', '1 refused · 1 since deleted');
  });

  it('lists a long result by outcome, refusals first', async () => {
    const files = [...Array.from({ length: 5 }, (_, index) => ({ ...ADDED, name: `${index}.fit` })), REFUSED];
    await renderApp('/rides', {
      backend: new Backend({ getRideImport: { status: 'done', progress: 1, files } }),
    });
    await addFile();
    await press('See all 6 files');

    await see('Imported files', 'pool.fit');
    expect(screen.queryByText('4.fit')).toBeNull();
    await press('Added', 'radio');
    await see('4.fit');
  });

  it('sends the same files again after a failed upload', async () => {
    const backend = new Backend({ getRideImport: { status: 'done', progress: 1, files: [ADDED] } });
    backend.fail('importRides');
    await renderApp('/rides', { backend });
    await addFile();
    await see("The upload didn't finish");

    backend.recover();
    await press('Try again');
    await see('1 ride added');
    expect(getDocumentAsync).toHaveBeenCalledTimes(1);
    await press('Dismiss import result');
    expect(screen.queryByText('1 ride added')).toBeNull();
  });

  it('refuses an oversized upload before sending any of it', async () => {
    const { backend } = await renderApp('/rides');
    await addFile(3e9);
    await see(/at most 2 GB/);
    expect(backend.calls('importRides')).toEqual([]);
  });
});
