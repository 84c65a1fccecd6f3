import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Connection } from '@/contract/connections';
import { Backend } from '@/test/app/backend';
import { press, see } from '@/test/app/gestures';
import { renderApp, restartApp } from '@/test/app/render-app';
import { aConnection } from '@/test/builders/connection';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ assets: null })) }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `pacewright://${path}`,
}));

const RETURN_PATH = '/connect?provider=strava&ticket=abc';
const linked = (changes: Partial<Connection> = {}) => ({
  connections: [aConnection({ status: 'linked', ...changes })],
});
const openWith = (getConnections: { connections: Connection[] }) =>
  renderApp('/connect', { backend: new Backend({ getConnections }) });

it('links through the consent page, and follows the history import to its result', async () => {
  const { backend } = await renderApp('/connect');
  await see('Not linked');
  const history = { status: 'running' as const, found: 40, added: 10, duplicates: 0, refused: [] };
  const url = 'pacewright://connect?provider=strava&ticket=abc';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });
  backend.answer('finishLink', () => {
    backend.answer('getConnections', linked({ history }));
    return { result: 'linked' };
  });

  await press('Connect with Strava');
  await see(/Strava is linked/, '10 of 40 rides read');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://source.test/consent',
    expect.stringMatching(/connect$/),
  );

  const refused = [{ name: 'Lunch ride', reason: 'It holds no samples.' }];
  backend.answer(
    'getConnections',
    linked({ history: { status: 'done', found: 40, added: 37, duplicates: 2, refused } }),
  );
  await see('37 rides added · 2 already there · 1 refused', /It holds no samples/);
  await press('Import history from Strava');
  expect(backend.calls('importHistory')).toEqual([{ params: { provider: 'strava' } }]);
});

it('redeems a ticket once, however often its link is opened', async () => {
  const backend = new Backend({ getConnections: linked() });
  await renderApp(RETURN_PATH, { backend });
  await see(/Strava is linked/);
  await restartApp(RETURN_PATH, { backend });
  await see(/Strava is linked/);
  expect(backend.calls('finishLink')).toEqual([{ params: { provider: 'strava' }, body: { ticket: 'abc' } }]);
});

it.each([
  ['refused', /Access was declined/],
  ['missing_scope', /permissions ticked/],
  ['taken', /another Pacewright account/],
  ['failed', /Nothing has changed/],
] as const)('explains a return link whose result is %s, until it is closed', async (result, explanation) => {
  await renderApp(RETURN_PATH, { backend: new Backend({ finishLink: { result } }) });
  await see(explanation);
  await press('Not now');
  expect(screen.queryByText(explanation)).toBeNull();
});

it.each(['keep', 'remove'])('unlinks with the choice to %s the rides', async (rides) => {
  const { backend } = await openWith(linked());
  await press('Unlink Strava');
  await press(new RegExp(`${rides} its rides`, 'i'), 'radio');
  await press(`Unlink and ${rides} rides`);
  expect(backend.calls('unlink')).toEqual([{ params: { provider: 'strava' }, query: { rides } }]);
});

it('points to the archive where a source gives no history, and asks before sending workouts', async () => {
  const { backend } = await openWith(
    linked({ provider: 'garmin', givesHistory: false, takesWorkouts: true }),
  );
  await see(/Garmin shares only new rides/);
  expect(screen.queryByText('Import history')).toBeNull();
  await press(/Send workouts to Garmin/, 'switch');
  expect(backend.calls('sendWorkouts')).toEqual([
    { params: { provider: 'garmin' }, body: { sendsWorkouts: true } },
  ]);
});

it('offers Reconnect for a revoked link, but not while offline', async () => {
  const { backend } = await openWith(linked({ status: 'revoked' }));
  expect(await screen.findByRole('button', { name: 'Reconnect Strava' })).toBeEnabled();
  backend.goOffline();
  await restartApp('/connect', { backend });
  await see('Linking a source and adding files need a connection.');
  expect(screen.getByRole('button', { name: 'Reconnect Strava' })).toBeDisabled();
});

it('offers files and a way onward when no source is configured', async () => {
  const { getPathname } = await openWith({ connections: [] });
  await see(/Automatic sync isn't set up/, 'Add a ride file');
  await press('Done');
  expect(getPathname()).toBe('/');
});

it("names what couldn't be fetched, and offers to add its file", async () => {
  const [from, to] = ['2027-03-01T12:00:00Z', '2027-03-09T12:00:00Z'];
  const { backend } = await openWith({
    connections: [
      aConnection({ status: 'linked', missed: [{ kind: 'ride', name: 'Lanes', from, to: from }] }),
      aConnection({ provider: 'garmin', status: 'linked', missed: [{ kind: 'gap', name: null, from, to }] }),
    ],
  });
  await see('Lanes', /^Mon 1 Mar/, 'Any rides on 1–9 Mar');
  await press('Add the file');
  expect(getDocumentAsync).toHaveBeenCalled();
  await press('Dismiss what is missing from Garmin');
  expect(backend.calls('dismissMissedRides')).toEqual([{ params: { provider: 'garmin' } }]);
});
