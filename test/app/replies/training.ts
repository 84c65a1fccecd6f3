import type { Replies } from './replies';

export function trainingReplies(): Replies {
  return {};
}
