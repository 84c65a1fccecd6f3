import { z } from 'zod';

import { checkEnvironment, type Environment, webAddress } from '@/server/settings';

import type { OAuthClient } from '../wire/oauth';
import { readSourceKeys, type SourceKeys } from '../wire/source-settings';

export interface GarminSettings extends SourceKeys, OAuthClient {
  apiUrl: string;
  userUrl: string;
  hasBackfill: boolean;
}

const schema = z.object({
  GARMIN_AUTHORIZE_URL: webAddress.default('https://connect.garmin.com/oauth2Confirm'),
  GARMIN_TOKEN_URL: webAddress.default('https://diauth.garmin.com/di-oauth2-service/oauth/token'),
  GARMIN_API_URL: webAddress.default('https://apis.garmin.com'),
  GARMIN_USER_PATH: z.string().startsWith('/', 'must start with /').default('/partner-gateway/rest/user'),
  GARMIN_TIER: z.enum(['starter', 'enterprise'], 'must be starter or enterprise').default('starter'),
});

export function readGarminSettings(environment: Environment): GarminSettings | null {
  const keys = readSourceKeys(environment, 'GARMIN');
  if (!keys) return null;
  const given = checkEnvironment(schema, environment);
  return {
    ...keys,
    authorizeUrl: given.GARMIN_AUTHORIZE_URL,
    tokenUrl: given.GARMIN_TOKEN_URL,
    apiUrl: given.GARMIN_API_URL,
    userUrl: given.GARMIN_API_URL + given.GARMIN_USER_PATH,
    hasBackfill: given.GARMIN_TIER === 'enterprise',
  };
}
