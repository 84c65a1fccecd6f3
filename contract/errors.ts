import { z } from 'zod';

/** Every error code, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  signed_out: 401,
  subscription_required: 402,
  not_found: 404,
  email_taken: 409,
  onboarding_required: 409,
  already_onboarded: 409,
  no_longer_applies: 409,
  not_offered: 409,
  too_large: 413,
  unsupported_type: 415,
  purchase_refused: 422,
  too_many_tries: 429,
  server_fault: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string().describe('A sentence fit to show to the rider.'),
});
export type ErrorReply = z.infer<typeof errorSchema>;
