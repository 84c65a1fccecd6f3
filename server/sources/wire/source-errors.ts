/** The rider has to consent again. An outage, or a fault in our own keys, is never this. */
export class AccessLost extends Error {
  constructor(readonly status: 'expired' | 'revoked' = 'revoked') {
    super();
  }
}

/** The grant is alive, but doesn't cover the call. */
export class PermissionMissing extends AccessLost {}

/** The source is up, and says that it doesn't have this ride's samples yet. */
export class RideNotReady extends Error {
  /** What was `learned` of the ride is kept, so that the next try needn't ask again. */
  constructor(readonly learned?: { name?: string | null; startAt?: Date; summary?: unknown }) {
    super();
  }
}

/** The source is up, and will never hand this ride over. */
export class RideLost extends Error {}

/** Puts the job off, without counting as one of its failures. */
export class TryLater extends Error {
  constructor(readonly waitSec: number) {
    super();
  }
}

/** For calls that the link can do without: null, not a lost link, when the rider didn't allow them. */
export async function unlessForbidden<Result>(work: Promise<Result>): Promise<Result | null> {
  return work.catch((error: unknown) => {
    if (error instanceof PermissionMissing) return null;
    throw error;
  });
}
