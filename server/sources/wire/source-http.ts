import { getStreamAsBuffer } from 'get-stream';
import { stringify } from 'lossless-json';
import type { z } from 'zod';

import { LIMITS } from '@/contract/limits';
import { ServiceFault } from '@/server/log';

import { parseSourceJson } from './source-json';

const TIMEOUT_MS = 10_000;

interface SourceRequest {
  method?: 'GET' | 'POST' | 'DELETE';
  url: string;
  authorization?: string;
  form?: Record<string, string>;
  /** A bigint is written as a JSON number. */
  json?: object;
  timeoutMs?: number;
}

export interface SourceReply {
  status: number;
  headers: Headers;
  body: Buffer;
  host: string;
}

/** Sends a request on one rider's behalf. */
export type SourceApi = (request: SourceRequest) => Promise<SourceReply>;

/** Follows no redirect, so that a token never travels to a host outside the settings. */
export async function send(request: SourceRequest): Promise<SourceReply> {
  const { method, url, authorization, form, json, timeoutMs = TIMEOUT_MS } = request;
  const { host } = new URL(url);
  try {
    const { status, headers, body } = await fetch(url, {
      method,
      headers: {
        ...(authorization && { authorization }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: form ? new URLSearchParams(form) : stringify(json),
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const bytes = body && (await getStreamAsBuffer(body, { maxBuffer: LIMITS.sourceReplyBytes }));
    return { status, headers, body: bytes ?? Buffer.alloc(0), host };
  } catch (cause) {
    throw new ServiceFault(`${host} gave no whole reply.`, { cause });
  }
}

export function withBearer(accessToken: string): SourceApi {
  return (request) => send({ ...request, authorization: `Bearer ${accessToken}` });
}

export function withQuery(url: string, query: Record<string, string>): string {
  return `${url}?${new URLSearchParams(query)}`;
}

export function isGone({ status }: SourceReply): boolean {
  return status === 404 || status === 410;
}

export function expectSuccess(reply: SourceReply): SourceReply {
  if (reply.status >= 300) throw new ServiceFault(`${reply.host} answered ${reply.status}.`);
  return reply;
}

export function readReply<Value>(reply: SourceReply, schema: z.ZodType<Value>): Value {
  const { body, host } = expectSuccess(reply);
  try {
    return schema.parse(parseSourceJson(body.toString()));
  } catch (cause) {
    throw new ServiceFault(`${host} answered in an unexpected form.`, { cause });
  }
}

export async function deleteIfThere(api: SourceApi, url: string): Promise<void> {
  const reply = await api({ method: 'DELETE', url });
  if (!isGone(reply)) expectSuccess(reply);
}

/** Empty when the header is absent. */
export function headerNumbers(headers: Headers, name: string): number[] {
  return headers.get(name)?.split(',').map(Number) ?? [];
}
