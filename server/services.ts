import { type AskModel, createModelClient } from './coach/model-client';
import { createLog } from './log';
import { type Mailer, smtpMailer } from './mail/mailer';
import { gatewayPushSender, type PushSender } from './push/push-sender';
import { type Environment, readSettings } from './settings';
import { configuredSources, type RideSources } from './sources/configured-sources';
import type { ReceiptChecker } from './subscription/receipt-checker';

export interface Clock {
  now(): Date;
}

/** The clock and the outside world, handed in by an entry point. Null means that the service is off. */
export interface Services {
  clock: Clock;
  model: AskModel | null;
  mailer: Mailer | null;
  push: PushSender | null;
  sources: RideSources;
  receipts: ReceiptChecker | null;
}

/** The real services, each on only where the environment names its server. */
export function configuredServices(environment: Environment): Services {
  const settings = readSettings(environment);
  const { SMTP_URL, MAIL_FROM, PUSH_GATEWAY_URL, PUSH_IOS_TOPIC } = settings;
  const { MODEL_URL, MODEL_NAME, MODEL_API_KEY, MODEL_TIMEOUT_SEC } = settings;
  return {
    clock: { now: () => new Date() },
    model:
      MODEL_URL && MODEL_NAME
        ? createModelClient({
            url: MODEL_URL,
            model: MODEL_NAME,
            apiKey: MODEL_API_KEY,
            log: createLog(settings.LOG_LEVEL),
            timeoutMs: MODEL_TIMEOUT_SEC * 1000,
          })
        : null,
    mailer: SMTP_URL && MAIL_FROM ? smtpMailer(SMTP_URL, MAIL_FROM) : null,
    push: PUSH_GATEWAY_URL ? gatewayPushSender(PUSH_GATEWAY_URL, PUSH_IOS_TOPIC) : null,
    sources: configuredSources(environment),
    receipts: null,
  };
}
