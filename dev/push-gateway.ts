import Fastify from 'fastify';
import { z } from 'zod';

export interface CaughtPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface PushGateway {
  url: string;
  pushes: CaughtPush[];
  /** Gorush's `ios.enabled` and `android.enabled`, by its number for the platform. */
  enabled: Record<1 | 2, boolean>;
  close(): Promise<void>;
}

const notificationSchema = z.object({
  tokens: z.array(z.string().min(1)).min(1),
  platform: z.literal([1, 2]),
  title: z.string().default(''),
  message: z.string().default(''),
  data: z.record(z.string(), z.unknown()).default({}),
});
const requestSchema = z.object({ notifications: z.array(notificationSchema).min(1).max(100) });

/** Speaks Gorush's HTTP protocol on loopback, and keeps what it is asked to deliver. */
export async function startPushGateway(): Promise<PushGateway> {
  const pushes: CaughtPush[] = [];
  const enabled = { 1: true, 2: true };
  const gateway = Fastify();
  gateway.post('/api/push', async (request, reply) => {
    const { data: asked, error } = requestSchema.safeParse(request.body);
    if (error) return reply.code(400).send({ code: 400, message: z.prettifyError(error) });

    const caught = asked.notifications
      .filter(({ platform }) => enabled[platform])
      .flatMap(({ tokens, title, message, data }) =>
        tokens.map((token) => ({ token, title, body: message, data })),
      );
    pushes.push(...caught);
    return { success: 'ok', counts: caught.length, logs: [] };
  });
  const url = await gateway.listen({ host: '127.0.0.1', port: 0 });
  return { url, pushes, enabled, close: () => gateway.close() };
}
