export async function eventInputs(rider) {
  const event = {
    name: 'Club race',
    type: 'race',
    priority: 'C',
    distanceM: 40_000,
    climbM: 300,
    minutes: 60,
  };
  const { id } = await rider.call('addEvent', { body: { ...event, date: '2027-04-20' } });
  return {
    ids: { events: id },
    params: { date: '2027-03-03' },
    fieldsOf: { events: { ...event, date: '2027-04-22', raceFormat: 'road', course: '10 12 11' } },
  };
}
