import { screen } from '@testing-library/react-native';

import { Backend } from '@/test/app/backend';
import { fillIn, press, see } from '@/test/app/gestures';
import { renderApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aProfile } from '@/test/builders/account';
import { aFondo, anEvent } from '@/test/builders/events';
import { aToday, idOf } from '@/test/builders/training';

const FONDO = aFondo();
const RIDE = { id: idOf(803), durationSec: 29_100, distanceM: 168_000, tss: 370 };

function open(path, events, profile = {}, replies = {}) {
  const account = accountReplies(anAccount({ profile: aProfile(profile) }));
  return renderApp(path, { backend: new Backend({ ...account, getEvents: { events }, ...replies }) });
}

it('shows the time, the verdict, each climb and the fuel, and adds the longer day', async () => {
  const { backend } = await open(`/events/${FONDO.id}`, [FONDO]);
  await see('8h 14m', '7h – 9h 30m', 'Expect a hard finish', /longest ride before it is 4h.*one of 5h/);
  await see('12 km at 6.5%', '164 W', '60–80 g', /Ask a clinician/);
  await press('Add one 5h day');
  expect(backend.calls('setDay')).toMatchObject([{ params: { date: '2027-06-05' }, body: { minutes: 300 } }]);
});

it('paces by feel for a rider with no sensors, in their own units', async () => {
  await open(`/events/${FONDO.id}`, [FONDO], { isByFeel: true, units: 'imperial' });
  await see('7.5 mi at 6.5%');
  expect(screen.getAllByText('You can chat')).toHaveLength(3);
  expect(screen.queryByText(/\d (W|bpm)/)).toBeNull();
});

it('adds a weekly series in miles, after naming a distance that it cannot read', async () => {
  const { backend } = await open(
    '/events/edit?date=2027-05-18',
    [],
    { units: 'imperial' },
    { addEvent: { id: FONDO.id } },
  );
  await fillIn('Event name', 'Club ten');
  for (const choice of ['Race', 'Time trial', 'C · For training']) await press(choice, 'radio');
  await press('Repeat weekly', 'switch');
  await fillIn('Distance', '1,000');
  await press('Add event');
  await see(/no thousands mark/);

  await fillIn('Distance', '10');
  await press('Add event');
  expect(backend.calls('addEvent')).toMatchObject([
    { body: { date: '2027-05-18', raceFormat: 'time_trial', distanceM: 16_093, repeatUntil: '2027-07-06' } },
  ]);
});

it('removes the rest of a series', async () => {
  const weeks = ['2027-05-18', '2027-05-25'].map((date, week) =>
    anEvent({ id: idOf(week), date, seriesId: idOf(9) }),
  );
  const { backend } = await open(`/events/edit?id=${weeks[0].id}`, weeks);
  await press('Remove event');
  await press('Also the 1 later week', 'switch');
  await press('Remove');
  expect(backend.calls('removeEvent')).toMatchObject([
    { params: { id: weeks[0].id }, query: { withLaterWeeks: true } },
  ]);
});

it('debriefs the A event, and starts the next block in one tap', async () => {
  const date = '2027-05-12';
  const getToday = aToday({
    plan: { ...aToday().plan, end: date },
    nextBlock: { focus: 'ftp', reason: 'More power.' },
  });
  const { backend } = await open(`/events/${FONDO.id}`, [aFondo({ date, ride: RIDE })], {}, { getToday });
  await see('You finished', '8h 5m', '9 min faster', 'You started too hard.', /through Wed 19 May/);
  expect(screen.getByLabelText('Endurance level: from 3.4 to 7.6')).toBeOnTheScreen();
  await press('Start next block: Raise FTP');
  expect(backend.calls('changeCoaching')).toMatchObject([
    { body: { goal: { kind: 'focus', focus: 'ftp' } } },
  ]);
});

it('claims no finish for half of the course', async () => {
  await open(`/events/${FONDO.id}`, [aFondo({ date: '2027-05-12', ride: { ...RIDE, distanceM: 85_000 } })]);
  await see('You rode', '85 km');
  expect(screen.queryByText(/Predicted/)).toBeNull();
});
