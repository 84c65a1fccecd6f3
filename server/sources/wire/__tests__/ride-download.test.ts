import { Readable } from 'node:stream';

import { fastify } from 'fastify';
import { beforeAll, beforeEach, expect, it } from 'vitest';

import { LIMITS } from '@/contract/limits';

import { downloadRideFile, TOO_LARGE } from '../ride-download';
import { send } from '../source-http';

const MEGABYTE = Buffer.alloc(2 ** 20);
let origin: string;
let visited: string[];

beforeAll(async () => {
  const host = fastify({ forceCloseConnections: true });
  host.addHook('onRequest', async ({ url }) => void visited.push(url));
  host.get('/ride', async () => 'ride');
  host.get('/moved', (_request, reply) => reply.redirect('/ride'));
  host.get('/huge', async () =>
    Readable.from(Array(LIMITS.sourceReplyBytes / MEGABYTE.length + 1).fill(MEGABYTE)),
  );
  origin = await host.listen({ host: '127.0.0.1', port: 0 });
  return () => host.close();
});
beforeEach(() => void (visited = []));

it('downloads from a configured origin', async () => {
  expect(await downloadRideFile(send, `${origin}/ride`, [origin])).toEqual(Buffer.from('ride'));
});

it('makes no request when the scheme or port differs from the configured ones', async () => {
  const configured = [origin.replace('http', 'https'), origin.slice(0, -1)];

  expect(await downloadRideFile(send, `${origin}/ride`, configured)).toHaveProperty('refusal');
  expect(visited).toEqual([]);
});

it('follows no redirect', async () => {
  await expect(downloadRideFile(send, `${origin}/moved`, [origin])).rejects.toThrow('302');
  expect(visited).toEqual(['/moved']);
});

it('refuses a file past the size limit', async () => {
  expect(await downloadRideFile(send, `${origin}/huge`, [origin])).toBe(TOO_LARGE);
});
