import * as Linking from 'expo-linking';
import { z } from 'zod';

import { SUBSCRIPTION_STATES } from '@/contract/subscription';

const SLOW_REPLY_MS = 4000;

const behaviourSchema = z.enum(['accept', 'refuse', 'slow']);
const switchesSchema = z
  .object({
    billing: behaviourSchema,
    push: behaviourSchema,
    store: z.enum(SUBSCRIPTION_STATES),
    sensors: z.enum(['simulated', 'real']),
    trainer: z.enum(['steady', 'fade', 'drop', 'refuse']),
    speed: z.coerce.number().min(1).max(250),
  })
  .partial();

export type Switches = Required<z.infer<typeof switchesSchema>>;

/** Any link into the app sets them: `/?billing=refuse`, or `pacewright://?push=slow&store=active`. */
export function switchesFromLinks(): Switches {
  const switches: Switches = {
    billing: 'accept',
    push: 'accept',
    store: 'trial',
    sensors: 'simulated',
    trainer: 'steady',
    speed: 1,
  };
  const read = (url: string | null): void => {
    if (url) Object.assign(switches, switchesSchema.safeParse(Linking.parse(url).queryParams).data);
  };
  read(Linking.getLinkingURL());
  Linking.addEventListener('url', ({ url }) => read(url));
  return switches;
}

export async function agrees(behaviour: z.infer<typeof behaviourSchema>): Promise<boolean> {
  if (behaviour === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
  return behaviour !== 'refuse';
}
