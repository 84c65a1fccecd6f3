import { screen } from '@testing-library/react-native';

import { Backend } from '@/test/app/backend';
import { press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { TODAY } from '@/test/builders/account';
import { aRide, RIDE_ID } from '@/test/builders/ride';
import { aToday, idOf } from '@/test/builders/training';

function rated(backend: Backend, feel: 2 | null) {
  backend.answer('getRide', aRide({ feel }));
  backend.answer('getRideEffect', {
    feel,
    role: 'sets_next',
    zone: 'sweet_spot',
    levels: [{ zone: 'sweet_spot', before: 4.2, after: 4.6 }],
    steps: [1.35, 1.25, 1.15, 1, 0.9],
    next: { id: idOf(9), date: '2027-05-18', title: 'Sweet spot 3 × 15', step: 1.24 },
  });
  return backend;
}

it('says at once what a rating asks for, even offline, and names the workout once it has synced', async () => {
  const { backend } = await renderApp(`/rides/${RIDE_ID}`, { backend: rated(new Backend(), null) });
  await see('Sweet spot 4.2 → 4.6', 'Your answer sets the size of your next sweet spot workout.');

  backend.goOffline();
  await press('Moderate', 'radio');
  await see('Where there is room, your next sweet spot workout will be a good step up.');

  rated(backend, 2).recover();
  await passTime(30_000);
  await see('Tuesday is Sweet spot 3 × 15: a good step up.');
  expect(backend.calls('rateRide')).toMatchObject([{ params: { id: RIDE_ID }, body: { feel: 2 } }]);
});

it('says on Today what a ride changed only once it is rated', async () => {
  const backend = rated(new Backend(), null);
  backend.answer('getToday', aToday({ latestRide: aRide({ localDate: TODAY, feel: null }) }));
  await renderApp('/', { backend });
  await see('How did it feel?');
  await passTime(100);
  expect(screen.queryByText(/4\.2/)).toBeNull();

  backend.goOffline();
  await press('Moderate', 'radio');
  await see('Sweet spot 4.2 → 4.6');
});
