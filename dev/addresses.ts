import { networkInterfaces } from 'node:os';

import type { Environment } from '@/server/settings';

/** This machine's address for a phone on the same network. */
export function networkHost(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

export function expoPort(environment: Environment): string {
  return environment.EXPO_PORT || '8081';
}

export function expoOrigins(environment: Environment): string[] {
  const hosts = ['localhost', '127.0.0.1', networkHost()].filter(Boolean);
  return hosts.map((host) => `http://${host}:${expoPort(environment)}`);
}
