import type { ErrorCode } from '@/contract/errors';

/** The server's codes, and three for calls that it never answered. */
type ApiErrorCode = ErrorCode | 'unreachable' | 'timeout' | 'unreadable_file';

/** Its message is fit to show to the rider. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function hasCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
