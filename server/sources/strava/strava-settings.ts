import { z } from 'zod';

import { checkEnvironment, type Environment, webAddress } from '@/server/settings';

import type { OAuthClient } from '../wire/oauth';
import { readSourceKeys, type SourceKeys } from '../wire/source-settings';

export interface StravaSettings extends SourceKeys, OAuthClient {
  revokeUrl: string;
  apiUrl: string;
}

const schema = z.object({
  STRAVA_AUTHORIZE_URL: webAddress.default('https://www.strava.com/oauth/authorize'),
  STRAVA_OAUTH_URL: webAddress.default('https://www.strava.com/oauth'),
  STRAVA_API_URL: webAddress.default('https://www.strava.com/api/v3'),
});

export function readStravaSettings(environment: Environment): StravaSettings | null {
  const keys = readSourceKeys(environment, 'STRAVA');
  if (!keys) return null;
  const given = checkEnvironment(schema, environment);
  return {
    ...keys,
    authorizeUrl: given.STRAVA_AUTHORIZE_URL,
    tokenUrl: `${given.STRAVA_OAUTH_URL}/token`,
    revokeUrl: `${given.STRAVA_OAUTH_URL}/revoke`,
    apiUrl: given.STRAVA_API_URL,
  };
}
