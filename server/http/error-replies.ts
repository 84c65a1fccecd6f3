import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ERROR_STATUS, type ErrorReply } from '@/contract/errors';
import { KB } from '@/contract/limits';

import { isDatabaseOutage } from '../db/connection-fault';
import { ApiError } from './api-error';

function refusalFor(error: FastifyError, request: FastifyRequest): ErrorReply | null {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (error.validation) {
    const [{ instancePath, message = '' }] = error.validation;
    // The contract's own messages are full sentences that name their field; zod's defaults are not.
    const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return { code: 'invalid_input', message: message.endsWith('.') ? message : `${field}: ${message}.` };
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return {
      code: 'too_large',
      message: `A request can be at most ${request.routeOptions.bodyLimit / KB} KB.`,
    };
  }
  if (error.statusCode === 415)
    return { code: 'unsupported_type', message: "This route doesn't take that content type." };
  if (error.statusCode && error.statusCode < 500)
    return { code: 'invalid_input', message: "The request couldn't be read." };
  return null;
}

function faultFor(err: FastifyError, request: FastifyRequest): ErrorReply {
  request.log.error({ err, route: request.routeOptions.url }, 'A request failed');
  return isDatabaseOutage(err)
    ? { code: 'unavailable', message: "The server can't reach its database. Try again in a moment." }
    : { code: 'server_fault', message: 'Something went wrong on our side. Try again.' };
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const answer = refusalFor(error, request) ?? faultFor(error, request);
  if (error instanceof ApiError && error.waitSec) reply.header('retry-after', error.waitSec);
  return reply.code(ERROR_STATUS[answer.code]).send(answer);
}
