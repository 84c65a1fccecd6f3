import type { Replies } from './replies';

export function progressReplies(): Replies {
  return {};
}
