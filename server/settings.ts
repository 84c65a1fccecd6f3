import { existsSync } from 'node:fs';

import { z } from 'zod';

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber =>
  z.coerce.number().int().min(min).max(max);
export const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .overwrite((url) => url.replace(/\/$/, ''));
const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));
export const webAddresses = commaList.pipe(z.array(webAddress));

const settingsSchema = z
  .object({
    DATABASE_URL: z.string(
      "must be PostgreSQL's address, such as postgres://user:password@localhost/pacewright",
    ),
    SECRET_KEY: z
      .string('must be set; make one with `openssl rand -hex 32`')
      .min(32, 'must be at least 32 characters'),
    PORT: wholeNumber(0, 65535).default(4000),
    HOST: z.string().default('0.0.0.0'),
    PUBLIC_URL: webAddress.optional(),
    WEB_DIR: z.string().default('dist/web'),
    WEB_ORIGINS: webAddresses.default([]),
    APP_SCHEMES: commaList.default(['pacewright']),
    TRUSTED_PROXIES: z.string().optional(),
    OPERATOR_CONTACT: z.union([z.email(), webAddress], 'must be an email or web address').optional(),
    TRIAL_DAYS: z.coerce.number().min(0).max(3650).default(14),
    AUTH_REQUESTS_PER_HOUR: wholeNumber(1, 1e9).default(300),
    RIDER_REQUESTS_PER_MINUTE: wholeNumber(100, 1e9).default(600),
    SOURCE_CALLS_PER_DAY: wholeNumber(10, 1e9).default(500),
    DATABASE_TIMEOUT_SEC: wholeNumber(1, 86_400).default(30),
    DATABASE_POOL_SIZE: wholeNumber(4, 200).default(10),
    WORKER_CONCURRENCY: wholeNumber(1, 64).default(4),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp or smtps address' }).optional(),
    MAIL_FROM: z.string().optional(),
    PUSH_GATEWAY_URL: webAddress.optional(),
    PUSH_IOS_TOPIC: z.string().default('app.pacewright'),
    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
    MODEL_TIMEOUT_SEC: wholeNumber(1, 540).default(120),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set with SMTP_URL',
  })
  .refine((env) => !env.MODEL_URL || env.MODEL_NAME, {
    path: ['MODEL_NAME'],
    error: 'must be set with MODEL_URL',
  })
  .transform((env) => ({ ...env, PUBLIC_URL: env.PUBLIC_URL ?? `http://localhost:${env.PORT}` }));

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Stops a start. Its message alone tells the operator what to set. */
export class SetupError extends Error {}

export function checkEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  throw new SetupError(
    result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}.`).join('\n'),
  );
}

export function readSettings(environment: Environment): Settings {
  return checkEnvironment(settingsSchema, environment);
}

/** The process's environment, over what the file holds. A blank value counts as unset. */
export function loadEnvironment(file = '.env'): Environment {
  if (existsSync(file)) process.loadEnvFile(file);
  const trimmed = Object.entries(process.env).map(([name, value]) => [name, value?.trim()]);
  return Object.fromEntries(trimmed.filter(([, value]) => value));
}
