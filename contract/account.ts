import { z } from 'zod';

import { THRESHOLD_KINDS } from '@/domain/load/thresholds';
import { LEVELS, type Thresholds, UNITS } from '@/domain/rider';

import { availabilitySchema, dayAvailabilitySchema, goalSchema, personaIdField } from './coaching';
import {
  dateField,
  ftpField,
  idField,
  instantField,
  maxHrField,
  orBlank,
  riderText,
  thresholdHrField,
  timeZoneField,
  weightKgField,
} from './fields';
import type { Routes } from './route';
import { subscriptionSchema } from './subscription';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

const level = z.enum(LEVELS, 'Choose your level.');
const units = z.enum(UNITS, 'Units must be metric or imperial.');
const isByFeel = z
  .boolean()
  .describe(
    'The rider has no power meter and no heart-rate strap, so workouts say how each step should feel.',
  );

/** What is wrong with these thresholds taken together, or null. */
export function thresholdsProblem({
  ftpW,
  thresholdHr,
  maxHr,
}: Partial<Thresholds>): { field: keyof Thresholds; message: string } | null {
  if (!ftpW && !thresholdHr)
    return { field: 'ftpW', message: 'Enter your FTP or your threshold heart rate.' };
  if (thresholdHr && maxHr && thresholdHr >= maxHr) {
    return {
      field: 'thresholdHr',
      message: `Threshold heart rate must be below your maximum of ${maxHr} bpm.`,
    };
  }
  return null;
}

export const FEEL_WITH_FTP = 'Training by feel is for riders with no FTP.';

export const newProfileSchema = z
  .object({
    weightKg: weightKgField,
    level,
    timeZone: timeZoneField,
    units: units.default('metric'),
    ftpW: orBlank(ftpField).default(null),
    thresholdHr: orBlank(thresholdHrField).default(null),
    maxHr: orBlank(maxHrField).default(null),
    isFtpEstimated: z.boolean().default(false),
    isThresholdHrEstimated: z.boolean().default(false),
    isByFeel: isByFeel.default(false),
  })
  .superRefine((profile, context) => {
    const problem = thresholdsProblem(profile);
    if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
    if (profile.isByFeel && profile.ftpW)
      context.addIssue({ code: 'custom', path: ['ftpW'], message: FEEL_WITH_FTP });
  });

export const onboardingSchema = z.object({
  profile: newProfileSchema,
  availability: availabilitySchema,
  goal: goalSchema,
  personaId: personaIdField,
});

export const profileChangeSchema = z
  .object({
    weightKg: weightKgField,
    level,
    timeZone: timeZoneField,
    units,
    maxHr: orBlank(maxHrField),
    isByFeel,
    notificationsOn: z.boolean(),
  })
  .partial();

export const profileSchema = z.object({
  weightKg: z.number(),
  level,
  timeZone: z.string(),
  units,
  ftpW: z.int().nullable(),
  thresholdHr: z.int().nullable(),
  maxHr: z.int().nullable(),
  isByFeel: isByFeel.default(false),
  personaId: personaIdField,
  notificationsOn: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

const accountSchema = z.object({
  id: idField,
  email: z.string(),
  today: dateField.describe("By the server's clock: in the profile's time zone, or UTC before onboarding."),
  now: instantField
    .optional()
    .describe("The server's clock, from which a device works out the date where it is."),
  profile: profileSchema
    .nullable()
    .describe('Null until onboarding is finished, as are goal and subscription.'),
  estimated: z
    .array(z.enum(THRESHOLD_KINDS))
    .default([])
    .describe("The thresholds that are still estimates, and follow the profile's weight, level and maximum."),
  availability: z.array(dayAvailabilitySchema),
  goal: goalSchema.nullable(),
  subscription: subscriptionSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Who is signed in',
    access: 'account',
    reply: accountSchema,
  },
  onboard: {
    method: 'POST',
    path: '/onboarding',
    summary: 'Save the first answers, and start the trial and the plan',
    access: 'account',
    body: onboardingSchema,
    reply: accountSchema,
  },
  changeProfile: {
    method: 'PATCH',
    path: '/profile',
    summary: 'Change the given profile fields',
    access: 'rider',
    body: profileChangeSchema,
    reply: accountSchema,
  },
  savePushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Register this device's push token",
    access: 'account',
    body: z.object({ token: riderText('The push token', 512).min(1), platform: z.enum(PUSH_PLATFORMS) }),
  },
  exportAccount: {
    method: 'GET',
    path: '/account/export',
    summary: "A ZIP of all the rider's data",
    access: 'account',
    reply: 'file',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Revoke every ride link and remove everything',
    access: 'account',
  },
} as const satisfies Routes;
