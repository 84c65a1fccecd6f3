// For whoever runs a server with no mail, when a rider has forgotten their password: npm run reset-code -- rider@example.com
import { z } from 'zod';

import { resetRequestSchema } from '@/contract/auth';

import { issueResetCode } from '../auth/password-reset';
import { runCommand } from '../run-command';
import { SetupError } from '../settings';

runCommand({
  takes: z.tuple([resetRequestSchema.shape.email]),
  usage: "Give the rider's email address.",
  async run(ctx, [email]) {
    const issued = await issueResetCode(ctx, email);
    if (!issued) throw new SetupError('No account has that address.');
    return [
      `The code is ${issued.code}. It works once, until ${issued.expiresAt.toISOString()}.`,
      `It opens the account, so send it only to ${email}. In the app: "Forgot password?", then "I have a code".`,
    ].join('\n');
  },
});
