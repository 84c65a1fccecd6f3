import { existsSync } from 'node:fs';
import path from 'node:path';

import { exitWithFault } from '@/server/lifecycle';
import { SetupError } from '@/server/settings';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_SCREEN = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** Ends the process, with one sentence, when there is no Chromium. */
export function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  return (
    candidates.find(existsSync) ??
    exitWithFault(new SetupError('Install Chromium, or set CHROMIUM_PATH to the path of Chromium or Chrome.'))
  );
}
