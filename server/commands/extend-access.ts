// For whoever runs a server with no billing: npm run extend-access -- rider@example.com 30
import { z } from 'zod';

import { resetRequestSchema } from '@/contract/auth';

import { closeContext, openContext } from '../context';
import { exitWithFault } from '../lifecycle';
import { configuredServices } from '../services';
import { loadEnvironment, readSettings, SetupError } from '../settings';
import { extendAccess } from '../subscription/purchases';

const argumentsSchema = z.tuple([resetRequestSchema.shape.email, z.coerce.number().int().min(1).max(3650)]);

async function main(): Promise<void> {
  const given = argumentsSchema.safeParse(process.argv.slice(2));
  if (!given.success)
    throw new SetupError("Give the rider's email address and a number of days from 1 to 3650.");

  const environment = loadEnvironment();
  const ctx = await openContext(readSettings(environment), configuredServices(environment));
  const until = await extendAccess(ctx, ...given.data);
  await closeContext(ctx);
  if (!until) throw new SetupError('No rider with that address has finished onboarding.');
  console.log(`Access now runs until ${until.toISOString()}.`);
}

main().catch(exitWithFault);
