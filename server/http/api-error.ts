import type { ErrorCode } from '@/contract/errors';

/** A refusal. Its message goes to the rider, so it is a full sentence. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** Sent as Retry-After. */
    readonly waitSec?: number,
  ) {
    super(message);
  }
}

export function signedOut(): ApiError {
  return new ApiError('signed_out', 'Sign in to continue.');
}

/** Another rider's row answers just as one that doesn't exist. */
export function found<Row>(row: Row | null | undefined, noun: string): Row {
  if (row === null || row === undefined)
    throw new ApiError('not_found', `That ${noun} doesn't exist any more.`);
  return row;
}
