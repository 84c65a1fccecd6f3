import { eq } from 'drizzle-orm';

import type { abilityRoutes } from '@/contract/ability';

import { abilities, reminders } from '../db/schema/ability';
import type { Handlers } from '../http/handler';
import { changeRider, withRider } from '../riders/rider-scope';
import { readRideRow } from '../rides/ride-detail';
import { answerOffer } from './offers';
import { readAbility, readRideEffect } from './read-ability';
import { setReminder } from './reminders';
import { readReview } from './review';

export const abilityHandlers: Handlers<typeof abilityRoutes> = {
  getAbility: ({ ctx, rider }) => readAbility(ctx, rider.id),
  answerAbilityOffer: ({ ctx, rider, body }) =>
    changeRider(ctx, rider.id, (scope) => answerOffer(scope, body)),
  getRideEffect: async ({ ctx: { db }, rider, params }) =>
    readRideEffect(db, await readRideRow(db, rider.id, params.id), rider.today),

  getReview: ({ ctx, rider }) => readReview(ctx.db, rider.id, rider.today),
  async markReviewRead({ ctx, rider, body }) {
    await withRider(ctx, rider.id, ({ tx }) =>
      tx.update(abilities).set({ reviewedWeek: body.monday }).where(eq(abilities.userId, rider.id)),
    );
  },

  async getReminder({ ctx, rider }) {
    const [reminder] = await ctx.db.select().from(reminders).where(eq(reminders.userId, rider.id));
    return { hour: reminder?.hour ?? null };
  },
  setReminder: ({ ctx, rider, body }) => setReminder(ctx, rider.id, body.hour),
};
