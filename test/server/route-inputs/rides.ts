import { uploadForm } from '@/test/builders/ride-files';
import { hourAt } from '@/test/server/training';

export async function rideInputs(rider) {
  await rider.ride(hourAt('2027-02-28T06:00:00Z', 180));
  const ride = await rider.ride(hourAt('2027-03-01T05:00:00Z', 200));
  const upload = await rider.call('importRides', { body: uploadForm({ 'notes.txt': 'not a ride' }) });
  return {
    ids: { rides: ride.id, 'ride-imports': upload.id },
    fields: { isExcluded: true },
    fieldsOf: {
      rides: {
        date: '2027-02-27',
        minutes: 45,
        feel: 2,
        name: 'Spin',
        note: 'Windy',
        loggedAt: '2027-03-01T07:00:00Z',
      },
    },
  };
}
