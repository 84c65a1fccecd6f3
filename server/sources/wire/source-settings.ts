import { z } from 'zod';

import { checkEnvironment, type Environment } from '@/server/settings';

export interface SourceKeys {
  clientId: string;
  clientSecret: string;
  webhookSecret: string;
}

/** Null when none of the source's three keys is set. Setting only some of them stops the start. */
export function readSourceKeys(environment: Environment, prefix: string): SourceKeys | null {
  const names = ['CLIENT_ID', 'CLIENT_SECRET', 'WEBHOOK_SECRET'].map((name) => `${prefix}_${name}`);
  if (!names.some((name) => environment[name])) return null;

  const [id, secret, webhook] = names;
  const key = z.string(`must be set with the other ${prefix} keys`);
  const pathSecret = key.regex(
    /^[\w-]{32,100}$/,
    'must be 32 to 100 letters and digits; make one with `openssl rand -hex 24`',
  );
  const keys = checkEnvironment(z.object({ [id]: key, [secret]: key, [webhook]: pathSecret }), environment);
  return { clientId: keys[id], clientSecret: keys[secret], webhookSecret: keys[webhook] };
}
