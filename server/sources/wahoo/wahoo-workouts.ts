import { z } from 'zod';

import { readReply, type SourceApi, withQuery } from '../wire/source-http';
import { orNull, readableItems, sourceId } from '../wire/source-json';

const MAX_PAGES = 40;

export const summarySchema = z.object({ file: orNull(z.object({ url: z.url() })) });

/** Wahoo's word for both a planned and a finished ride. Only a finished one has a summary. */
export const workoutSchema = z.object({
  id: sourceId,
  name: orNull(z.string()),
  starts: z.iso.datetime({ offset: true }).transform((starts) => new Date(starts)),
  workout_type_id: z.number(),
  workout_token: orNull(z.string()),
  plan_id: orNull(sourceId),
  workout_summary: orNull(summarySchema),
});
export type WahooWorkout = z.output<typeof workoutSchema>;

const pageSchema = z.object({
  workouts: readableItems(workoutSchema),
  total: z.number(),
  per_page: z.number(),
});

/** There is no date filter, but the list is always newest first. */
export async function listWorkouts(api: SourceApi, apiUrl: string, since: Date): Promise<WahooWorkout[]> {
  const recent: WahooWorkout[] = [];
  for (let page = 1; page <= MAX_PAGES; page++) {
    const reply = await api({
      url: withQuery(`${apiUrl}/workouts`, { page: String(page), per_page: '100' }),
    });
    const { workouts, total, per_page } = readReply(reply, pageSchema);
    recent.push(...workouts.filter(({ starts }) => starts >= since));
    if (page * per_page >= total || workouts.some(({ starts }) => starts < since)) break;
  }
  return recent;
}
