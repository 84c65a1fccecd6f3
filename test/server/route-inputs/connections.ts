export async function connectionInputs() {
  return {
    params: { provider: 'strava' },
    fields: { returnUrl: 'pacewright://connect', ticket: 'none', sendsWorkouts: true },
  };
}
