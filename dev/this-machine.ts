import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '@/server/http/api-error';

const LOOPBACK_ADDRESS = /^(::1$|(::ffff:)?127\.)/;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

function isFromThisMachine({ socket, headers, hostname }: FastifyRequest): boolean {
  // A foreign page can point a name of its own at loopback, and a tunnel connects from loopback too.
  const isRelayed =
    !LOOPBACK_NAMES.includes(hostname) || 'x-forwarded-for' in headers || 'forwarded' in headers;
  return LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') && !isRelayed;
}

/** Scripts send no origin. Our own forms send "null", because the pages give no referrer. */
function isFromForeignPage({ headers, host }: FastifyRequest, appOrigins: string[]): boolean {
  if (headers.origin === undefined || headers['sec-fetch-site'] === 'same-origin') return false;
  return ![`http://${host}`, ...appOrigins].includes(headers.origin);
}

/** The dev controls need no sign-in, yet show emails and reset codes. So they answer only the developer. */
export function keepToThisMachine(controls: FastifyInstance, appOrigins: string[]): void {
  controls.addHook('onRequest', async (request) => {
    if (!isFromThisMachine(request) || isFromForeignPage(request, appOrigins))
      throw new ApiError(
        'not_found',
        'The dev controls answer only on localhost, on the machine that runs them.',
      );
  });
}
