import type { eventRoutes } from '@/contract/events';

import type { Handlers } from '../http/handler';
import { changeRider } from '../riders/rider-scope';
import { receiveCourse } from './course-file';
import { readDebrief } from './debrief';
import { addEvent, changeEvent, removeEvent } from './edit-events';
import { readEvents } from './read-events';

export const eventHandlers: Handlers<typeof eventRoutes> = {
  async getEvents({ ctx, rider }) {
    return { events: await readEvents(ctx.db, rider.id, rider.today) };
  },
  addEvent: ({ ctx, rider, body }) =>
    changeRider(ctx, rider.id, async (scope) => ({ id: await addEvent(scope, body) })),
  changeEvent: ({ ctx, rider, params, body }) =>
    changeRider(ctx, rider.id, (scope) => changeEvent(scope, params.id, body)),
  removeEvent: ({ ctx, rider, params, query }) =>
    changeRider(ctx, rider.id, (scope) => removeEvent(scope, params.id, query.withLaterWeeks)),
  readCourse: ({ request }) => receiveCourse(request),
  getDebrief: ({ ctx, rider, params }) => readDebrief(ctx.db, rider.id, params.date, rider.today),
};
