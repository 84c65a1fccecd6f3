import { z } from 'zod';

import { checkEnvironment, type Environment, webAddress, webAddresses } from '@/server/settings';

import type { OAuthClient } from '../wire/oauth';
import { readSourceKeys, type SourceKeys } from '../wire/source-settings';

export interface WahooSettings extends SourceKeys, OAuthClient {
  apiUrl: string;
  fileOrigins: string[];
}

const schema = z.object({
  WAHOO_AUTHORIZE_URL: webAddress.default('https://api.wahooligan.com/oauth/authorize'),
  WAHOO_API_URL: webAddress.default('https://api.wahooligan.com'),
  WAHOO_FILE_ORIGINS: webAddresses.default(['https://cdn.wahooligan.com']),
});

export function readWahooSettings(environment: Environment): WahooSettings | null {
  const keys = readSourceKeys(environment, 'WAHOO');
  if (!keys) return null;
  const given = checkEnvironment(schema, environment);
  return {
    ...keys,
    authorizeUrl: given.WAHOO_AUTHORIZE_URL,
    tokenUrl: `${given.WAHOO_API_URL}/oauth/token`,
    apiUrl: `${given.WAHOO_API_URL}/v1`,
    fileOrigins: given.WAHOO_FILE_ORIGINS,
  };
}
