import type { Replies } from './replies';

export function eventReplies(): Replies {
  return {};
}
