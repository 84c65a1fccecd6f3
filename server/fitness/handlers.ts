import type { fitnessRoutes } from '@/contract/fitness';

import { answerOffer } from '../ability/offers';
import type { Handlers } from '../http/handler';
import { changeRider } from '../riders/rider-scope';
import { addEntry, correctEntry, deleteEntry } from '../thresholds/changes';
import { readEntries } from '../thresholds/entries';
import { readFitnessReport } from './fitness-report';
import { readPowerCurve } from './power-curve';

export const fitnessHandlers: Handlers<typeof fitnessRoutes> = {
  getFitness: ({ ctx, rider, query }) => readFitnessReport(ctx.db, rider.id, query.range, rider.today),
  getPowerCurve: async ({ ctx, rider, query }) => ({
    points: await readPowerCurve(ctx.db, rider.id, query.period, rider.today),
  }),

  getThresholds: async ({ ctx, rider }) => ({ entries: (await readEntries(ctx.db, rider.id)).reverse() }),
  addThreshold: ({ ctx, rider, body }) =>
    changeRider(ctx, rider.id, (scope) => addEntry(scope, body, 'manual')),
  correctThreshold: ({ ctx, rider, params, body }) =>
    changeRider(ctx, rider.id, (scope) => correctEntry(scope, params.id, body)),
  deleteThreshold: ({ ctx, rider, params }) =>
    changeRider(ctx, rider.id, (scope) => deleteEntry(scope, params.id)),
  answerDetectedFtp: ({ ctx, rider, body }) =>
    changeRider(ctx, rider.id, (scope) =>
      answerOffer(scope, { kind: 'ftp', value: body.watts, accept: body.accept }),
    ),
};
