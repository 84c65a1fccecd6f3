// For whoever runs a server with no billing: npm run extend-access -- rider@example.com 30
import { z } from 'zod';

import { resetRequestSchema } from '@/contract/auth';

import { runCommand } from '../run-command';
import { SetupError } from '../settings';
import { extendAccess } from '../subscription/purchases';

runCommand({
  takes: z.tuple([resetRequestSchema.shape.email, z.coerce.number().int().min(1).max(3650)]),
  usage: "Give the rider's email address and a number of days from 1 to 3650.",
  async run(ctx, [email, days]) {
    const until = await extendAccess(ctx, email, days);
    if (!until) throw new SetupError('No rider with that address has finished onboarding.');
    return `Access now runs until ${until.toISOString()}.`;
  },
});
