import { aConnection } from '@/test/builders/connection';

import type { Replies } from './replies';

export function connectionReplies(): Replies {
  return {
    getConnections: { connections: [aConnection()] },
    startLink: { url: 'https://source.test/consent' },
    finishLink: { result: 'linked' },
  };
}
