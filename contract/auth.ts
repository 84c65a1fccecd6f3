import { z } from 'zod';

import { idField } from './fields';
import { LIMITS } from './limits';
import type { Routes } from './route';

const EMAIL_ERROR = 'Enter an email address, such as name@example.com.';
const { min, max } = LIMITS.passwordChars;

const email = z.string(EMAIL_ERROR).trim().toLowerCase().max(254, EMAIL_ERROR).pipe(z.email(EMAIL_ERROR));
const password = z.string('Enter your password.').max(max, `A password can be at most ${max} characters.`);
const newPassword = password.min(min, `Use at least ${min} characters.`);
const client = z
  .enum(['phone', 'browser'])
  .default('phone')
  .describe('A browser gets its device credential as an HttpOnly cookie; a phone gets it in the reply.');

export const signUpSchema = z.object({ email, password: newPassword, client });
export const logInSchema = z.object({ email, password: password.min(1, 'Enter your password.'), client });
export const resetRequestSchema = z.object({ email });

export const RESET_CODE_DIGITS = 6;
const CODE_ERROR = `Enter the ${RESET_CODE_DIGITS}-digit code.`;
export const resetPasswordSchema = signUpSchema.extend({
  code: z
    .string(CODE_ERROR)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`), CODE_ERROR),
});

const sessionSchema = z.object({
  token: z.string().describe('The bearer token. Keep it in memory only.'),
  riderId: idField,
  deviceCredential: z.string().nullable().describe('Its only use is to get a new token.'),
});
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    access: 'public',
    body: signUpSchema,
    reply: sessionSchema,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: logInSchema,
    reply: sessionSchema,
  },
  renewSession: {
    method: 'POST',
    path: '/auth/session',
    summary: 'Get a new token with the device credential, from the body or the cookie',
    access: 'public',
    body: z.object({ deviceCredential: z.string().max(200).nullish() }),
    reply: sessionSchema,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: "Revoke this device's sessions, credential and push token",
    access: 'account',
  },
  requestResetCode: {
    method: 'POST',
    path: '/auth/reset-code',
    summary: 'Email a code for a new password, if the address has an account',
    access: 'public',
    body: resetRequestSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with the code, and end all other sessions',
    access: 'public',
    body: resetPasswordSchema,
    reply: sessionSchema,
  },
} as const satisfies Routes;
