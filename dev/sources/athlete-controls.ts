import { found } from '@/server/http/api-error';

import { addAthlete, type Athlete, type AthleteStore, withNewId } from './athletes';
import type { Protocol, RideChange, Site } from './site';
import type { RideUpload, StandInRide } from './stand-in-ride';

/** What an athlete does at the source. Each resolves once Pacewright has accepted its webhooks, if it has any. */
export interface AthleteControls {
  athlete(athleteId: string): Athlete;
  addAthlete(rides: StandInRide[]): Athlete;
  addRide(athleteId: string, upload: RideUpload): Promise<StandInRide>;
  renameRide(athleteId: string, rideId: string, name: string): Promise<void>;
  retypeRide(athleteId: string, rideId: string, sport: RideUpload['sport']): Promise<void>;
  deleteRide(athleteId: string, rideId: string): Promise<void>;
  withdrawScope(athleteId: string, scope: string): Promise<void>;
  revoke(athleteId: string): Promise<void>;
}

export function athleteControls(site: Site, protocol: Protocol, store: AthleteStore): AthleteControls {
  const athleteWith = (athleteId: string): Athlete =>
    found(site.athletes.get(athleteId), `${protocol.name} athlete`);

  async function announce(notices: object[]): Promise<void> {
    store.saveSoon();
    for (const notice of notices) await site.notify(notice);
  }
  function changeRide(
    athleteId: string,
    rideId: string,
    change: RideChange,
    apply: (ride: StandInRide, athlete: Athlete) => void,
  ): Promise<void> {
    const athlete = athleteWith(athleteId);
    const ride = found(
      athlete.rides.find(({ id }) => id === rideId),
      `${protocol.name} ride`,
    );
    apply(ride, athlete);
    return announce(protocol.rideNotices(site, athlete, ride, change));
  }
  function changeAccess(athlete: Athlete, change: Partial<Athlete>): Promise<void> {
    return announce(protocol.accessNotices(site, Object.assign(athlete, change)));
  }

  return {
    athlete: athleteWith,
    addAthlete: (rides) => addAthlete(site.athletes, rides),
    async addRide(athleteId, upload) {
      const athlete = athleteWith(athleteId);
      const ride = withNewId(upload);
      athlete.rides.push(ride);
      await announce(protocol.rideNotices(site, athlete, ride, 'create'));
      return ride;
    },
    renameRide: (athleteId, rideId, name) =>
      changeRide(athleteId, rideId, 'rename', (ride) => (ride.outing.name = name)),
    retypeRide: (athleteId, rideId, sport) =>
      changeRide(athleteId, rideId, 'retype', (ride) => (ride.sport = sport)),
    deleteRide: (athleteId, rideId) =>
      changeRide(athleteId, rideId, 'delete', (ride, { rides }) => rides.splice(rides.indexOf(ride), 1)),
    withdrawScope(athleteId, scope) {
      const athlete = athleteWith(athleteId);
      return changeAccess(athlete, { scopes: athlete.scopes.filter((granted) => granted !== scope) });
    },
    revoke: (athleteId) => changeAccess(athleteWith(athleteId), { tokens: [] }),
  };
}
