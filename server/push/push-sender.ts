import { z } from 'zod';

import type { PushPlatform } from '@/contract/account';

import { ServiceFault } from '../log';

export interface PushMessage {
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: { rideId?: string };
}

/** The push certainly didn't go out, so it is safe to send again. After any other error it may have. */
export class PushNotSent extends ServiceFault {}

export interface PushSender {
  send(message: PushMessage): Promise<void>;
}

const GATEWAY_TIMEOUT_MS = 10_000;
const GATEWAY_PLATFORM = { ios: 1, android: 2 };
/** A proxy gives these after it may have passed the request on. */
const DOUBTFUL_STATUSES = [502, 504];

const neverConnected = z.object({
  cause: z.object({
    code: z.enum(['ECONNREFUSED', 'EHOSTUNREACH', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT']),
  }),
});
const replySchema = z.object({ counts: z.number(), logs: z.array(z.object({ type: z.string() })).nullish() });

/** Sends through a self-hosted gateway that speaks Gorush's HTTP protocol. */
export function gatewayPushSender(url: string, iosTopic: string): PushSender {
  return {
    async send({ token, platform, title, body, data }) {
      // On Android a topic would name a broadcast.
      const forIos = platform === 'ios' && { topic: iosTopic, collapse_id: data.rideId };
      const notification = {
        tokens: [token],
        platform: GATEWAY_PLATFORM[platform],
        title,
        message: body,
        sound: 'default',
        data,
        ...forIos,
      };
      const response = await fetch(`${url}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      }).catch((error: unknown) => {
        throw neverConnected.safeParse(error).success
          ? new PushNotSent("The push gateway can't be reached.", { cause: error })
          : error;
      });

      if (!response.ok) {
        const Fault = DOUBTFUL_STATUSES.includes(response.status) ? ServiceFault : PushNotSent;
        throw new Fault(`The push gateway answered ${response.status}.`);
      }
      // The gateway answers 200 even when it dropped the push, or Apple or Google turned it down.
      const { counts, logs } = replySchema.parse(await response.json());
      if (counts === 0)
        throw new PushNotSent(`The push gateway took nothing. Set ${platform}.enabled in its settings.`);
      if (logs?.some(({ type }) => type === 'failed-push'))
        throw new ServiceFault("The push gateway couldn't deliver a push.");
    },
  };
}
