import { hash } from 'node:crypto';

import type { Clock } from '@/server/services';
import type { Environment, Settings } from '@/server/settings';

import { type MailCatcher, startMailCatcher } from './mail-catcher';
import { type ModelStandIn, startModelStandIn } from './model/model-stand-in';
import { type PushGateway, startPushGateway } from './push-gateway';
import { type SourceStandIns, startSourceStandIns } from './sources/source-stand-ins';

export interface StandIns {
  mail: MailCatcher;
  pushGateway: PushGateway;
  model: ModelStandIn;
  sources: SourceStandIns;
}

/** Where the stand-in sources keep the athletes that this database's riders are linked to. */
export function sourcesStateFile(databaseUrl: string): string {
  return `node_modules/.cache/pacewright/sources-${hash('sha1', databaseUrl)}`;
}

/** Local servers for every outside service, so that the real clients run against them. */
export async function startStandIns(
  settings: Settings,
  clock: Clock,
  networkHost?: string,
): Promise<StandIns> {
  return {
    mail: await startMailCatcher(),
    pushGateway: await startPushGateway(),
    model: await startModelStandIn(),
    sources: await startSourceStandIns({
      clock,
      networkHost,
      apiUrl: `http://127.0.0.1:${settings.PORT}`,
      stateFile: sourcesStateFile(settings.DATABASE_URL),
    }),
  };
}

/** The built-in coach stays the default; `--model` on the command line asks for the stand-in model. */
export function standInEnvironment({ mail, pushGateway, model, sources }: StandIns): Environment {
  return {
    SMTP_URL: mail.url,
    MAIL_FROM: 'Pacewright <coach@pacewright.example>',
    PUSH_GATEWAY_URL: pushGateway.url,
    ...(process.argv.includes('--model') && { MODEL_URL: model.url, MODEL_NAME: 'stand-in' }),
    ...sources.environment,
  };
}
