import { randomUUID } from 'node:crypto';

export async function planInputs(rider) {
  const workoutId = await rider.plan('2027-03-02');
  const timeOff = await rider.call('addTimeOff', {
    body: { kind: 'away', from: '2027-04-05', to: '2027-04-06' },
  });
  const { changes } = await rider.call('getPlanChanges');
  return {
    ids: { workouts: workoutId, 'time-off': timeOff.id, 'plan-changes': changes[0].id },
    params: { kind: 'lower_targets', date: '2027-03-03' },
    fields: {
      actionId: randomUUID(),
      reason: 'Rain',
      alternativeId: 'none',
      date: '2027-03-03',
      minutes: 30,
      workoutId,
      kind: 'away',
      from: '2027-04-07',
      to: '2027-04-08',
      accept: false,
      format: 'zwo',
      legs: 'ok',
      zone: 'threshold',
      challenge: 'right',
      madeOn: '2027-03-01',
      isPreview: false,
      isGroupRide: false,
    },
  };
}
