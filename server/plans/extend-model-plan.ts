import { isSameRequest } from '@/domain/adaptation/brief';
import { adoptModelWeeks, modelWeeksBrief } from '@/domain/adaptation/model-weeks';
import { writePlan } from '@/domain/plan/write-plan';

import type { ServerContext } from '../context';
import { withRider } from '../riders/rider-scope';
import { currentState, editPlan } from './edit-plan';

/** A draft that fails or is overtaken leaves the built-in coach's weeks standing, until the next midnight tries again. */
export async function extendModelPlan(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  const brief = modelWeeksBrief(await withRider(ctx, riderId, currentState));
  if (!brief || ctx.coach.kind !== 'model') return;
  const outcome = await writePlan(ctx.coach, brief);
  if (!outcome.ok) return;

  await withRider(ctx, riderId, (scope) =>
    editPlan(scope, (state) => {
      const current = modelWeeksBrief(state);
      const isWanted = current !== null && isSameRequest(brief, current);
      return { state: isWanted ? adoptModelWeeks(state, brief.from, outcome.draft) : state };
    }),
  );
}
