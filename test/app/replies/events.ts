import { aDebrief } from '@/test/builders/events';

import type { Replies } from './replies';

export function eventReplies(): Replies {
  return { getEvents: { events: [] }, getDebrief: aDebrief() };
}
