import { type DestinationStream, type Logger, pino } from 'pino';

/** An outside service failed. Its message is logged, so it must hold nothing of the rider's. */
export class ServiceFault extends Error {
  override name = 'ServiceFault';
}

interface Fault {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string[];
  cause?: Fault;
}

/**
 * What is safe to log of an error. Most messages are not: Drizzle's hold the bound parameters,
 * PostgreSQL's the offending value, and a mail server's the recipient.
 */
export function describeFault(error: unknown): Fault {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof ServiceFault ? error.message : undefined,
    stack: frames ?? undefined,
    cause: error.cause === undefined ? undefined : describeFault(error.cause),
  };
}

/** Always give `log.error({ err }, text)` its text: without one, pino falls back to the error's own message. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeFault } }, destination);
}
