/** The rider has to consent again. An outage, or a fault in our own keys, is never this. */
export class AccessLost extends Error {
  constructor(readonly status: 'expired' | 'revoked' = 'revoked') {
    super();
  }
}

/** The grant is alive, but doesn't cover the call. */
export class PermissionMissing extends AccessLost {}

export class RateLimited extends Error {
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
