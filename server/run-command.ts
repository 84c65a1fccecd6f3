import type { z } from 'zod';

import { closeContext, openContext, type ServerContext } from './context';
import { exitWithFault } from './lifecycle';
import { configuredServices } from './services';
import { loadEnvironment, readSettings, SetupError } from './settings';

interface Command<Arguments> {
  takes: z.ZodType<Arguments>;
  /** Printed when the arguments don't fit. */
  usage: string;
  /** Gives what to print. */
  run(ctx: ServerContext, given: Arguments): Promise<string>;
}

async function answer<Arguments>({ takes, usage, run }: Command<Arguments>): Promise<string> {
  const given = takes.safeParse(process.argv.slice(2));
  if (!given.success) throw new SetupError(usage);

  const environment = loadEnvironment();
  const ctx = await openContext(readSettings(environment), configuredServices(environment));
  return run(ctx, given.data).finally(() => closeContext(ctx));
}

/** Runs an operator's command with the server's own settings. */
export function runCommand<Arguments>(command: Command<Arguments>): void {
  answer(command).then((text) => process.stdout.write(`${text}\n`), exitWithFault);
}
