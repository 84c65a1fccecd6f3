import type { Connection } from '@/contract/connections';

export function aConnection(changes: Partial<Connection> = {}): Connection {
  return {
    provider: 'strava',
    status: 'unlinked',
    lastSyncAt: null,
    givesHistory: true,
    takesWorkouts: false,
    sendsWorkouts: false,
    history: null,
    missed: [],
    ...changes,
  };
}
