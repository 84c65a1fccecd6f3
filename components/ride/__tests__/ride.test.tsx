import type { Ride } from '@/contract/rides';
import { Backend } from '@/test/app/backend';
import { fillIn, press, see } from '@/test/app/gestures';
import { renderApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aProfile, TODAY } from '@/test/builders/account';
import { aRecord, aRecordCelebration } from '@/test/builders/progress';
import { aRide, RIDE_ID } from '@/test/builders/ride';

const params = { id: RIDE_ID };

function openRide(ride: Ride, account = anAccount()) {
  return renderApp(`/rides/${RIDE_ID}`, {
    backend: new Backend({ ...accountReplies(account), getRide: ride }),
  });
}

it('shows how the TSS was worked out', async () => {
  await openRide(aRide());
  await see(
    'From power',
    'Normalized power of 250 W against your 250 W FTP is an intensity of 1.00, held for 60 minutes.',
  );
});

it('shows the record banner, badges and metrics in imperial units', async () => {
  const records = [aRecord({ metric: 'longest', value: 160_934, previousValue: 144_841 })];
  await openRide(
    aRide({ records, celebration: aRecordCelebration(records) }),
    anAccount({ profile: aProfile({ units: 'imperial' }) }),
  );
  await see('10.0 mi above your old best', 'Longest ride · 100.0 mi', '23.9 mi', '1,024 ft');
});

it('says when only the seconds with power were counted', async () => {
  await openRide(aRide({ working: { threshold: 250, intensity: 1, sec: 1800 } }));
  await see(/counted only for the 30 minutes that had power/);
});

it('takes the missing threshold for a ride that has no TSS', async () => {
  const { backend } = await openRide(aRide({ np: null, tss: 0, tssBasis: 'none', working: null }));
  await see('Add FTP or threshold HR');
  await press('Add threshold HR');
  await fillIn('Threshold HR', '160');
  await press('Save');
  expect(backend.calls('addThreshold')).toEqual([
    { body: { kind: 'threshold_hr', value: 160, effectiveDate: TODAY } },
  ]);
});

it('excludes either sensor', async () => {
  const { backend } = await openRide(aRide());
  await press(/Exclude power/, 'switch');
  await press(/Exclude heart rate/, 'switch');
  expect(backend.calls('excludeRideHr')).toEqual([{ params, body: { isExcluded: true } }]);
  expect(backend.calls('excludeRidePower')).toEqual([{ params, body: { isExcluded: true } }]);
});

it('says that a load is an estimate, and where and at what cadence the ride was', async () => {
  const working = { threshold: 1, intensity: 0.72, sec: 3600 };
  await openRide(
    aRide({ np: null, avgHr: null, feel: 2, tss: 51.84, tssBasis: 'feel', working, isIndoor: true }),
  );
  await see('Estimated', '52 TSS', /felt moderate counts as an intensity of 0.72/, 'Indoors', '88 rpm');
});

it('keeps a note through a slip of the finger and a failed save, and sends only what changed', async () => {
  const { backend } = await openRide(aRide());
  await press('Add a note');
  await fillIn('Note', 'Headwind home');
  await press('Close');
  await press('Keep editing');
  backend.fail('editRide');
  await press('Save');
  await see('The server had a fault.');

  backend.recover();
  backend.answer('getRide', aRide({ note: 'Headwind home' }));
  await press('Save');
  await see('Your note', 'Headwind home');
  expect(backend.calls('editRide').at(-1)).toEqual({ params, body: { note: 'Headwind home' } });
});

it('stays on a ride whose deletion failed, and drops it from the list at once when it succeeds', async () => {
  const { backend, getPathname } = await renderApp('/rides');
  await press(/Evening ride/);
  await press('Delete ride');
  backend.fail('deleteRide');
  await press('Delete');
  await see('The server had a fault.');

  backend.recover();
  backend.delay('getRides', 10_000);
  await press('Delete');
  await see('No rides yet');
  expect(getPathname()).toBe('/rides');
});
