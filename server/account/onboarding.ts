import type { z } from 'zod';

import type { onboardingSchema } from '@/contract/account';

import type { ServerContext } from '../context';
import { profiles, subscriptions } from '../db/schema/riders';
import { ApiError } from '../http/api-error';
import { requestPlan } from '../plans/request-plan';
import { saveAvailability } from '../riders/availability';
import { lockRider } from '../riders/rider-scope';
import { daysAfter } from '../subscription/subscription-state';
import { saveFirstThresholds } from '../thresholds/first-thresholds';

export function onboard(
  ctx: ServerContext,
  riderId: string,
  answers: z.output<typeof onboardingSchema>,
): Promise<void> {
  const { goal, personaId } = answers;
  const { isFtpEstimated, isThresholdHrEstimated, ...profile } = answers.profile;
  return ctx.db.transaction(async (tx) => {
    const created = await tx
      .insert(profiles)
      .values({ ...profile, personaId, userId: riderId, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
    const scope = created.rowCount ? await lockRider(ctx, tx, riderId) : null;
    if (!scope)
      throw new ApiError('already_onboarded', 'Your profile is already set up. Change it in Settings.');

    await tx
      .insert(subscriptions)
      .values({ userId: riderId, trialEndsAt: daysAfter(scope.now, ctx.settings.TRIAL_DAYS) });
    await saveAvailability(scope, answers.availability);
    await saveFirstThresholds(scope, { isFtpEstimated, isThresholdHrEstimated });
    await requestPlan(scope, { goal, personaId });
  });
}
