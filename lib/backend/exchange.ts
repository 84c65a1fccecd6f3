import { onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/constants/timeouts';
import { errorSchema } from '@/contract/errors';

import { ApiError } from './api-error';

interface Outgoing {
  method: string;
  path: string;
  token?: string;
  body?: unknown;
}

export interface WireRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
  signal: AbortSignal;
  /** Restarts the timeout. A transfer calls it while bytes flow. */
  keepAlive: () => void;
}

/** Carries one request and reads its reply. */
export type Carrier<Reply> = (request: WireRequest) => Promise<Reply>;

export const NOT_MODIFIED = 304;

let backendUrl = '';

export function setBackendUrl(url: string): void {
  backendUrl = url.replace(/\/$/, '');
}

/** Throws the error in a refusal's body. Any other body is a proxy's, and counts as no answer. */
export function throwRefusal(body: unknown): never {
  const { code, message } = errorSchema.parse(body);
  throw new ApiError(code, message);
}

export async function fetchAccepted({ url, method, headers, body, signal }: WireRequest): Promise<Response> {
  const response = await fetch(url, { method, headers, body, signal, credentials: 'include' });
  return response.ok || response.status === NOT_MODIFIED ? response : throwRefusal(await response.json());
}

/** One round trip under the timeout. It fails only with an ApiError, and notes when the backend is out of reach. */
export async function exchange<Reply>(
  { method, path, token, body }: Outgoing,
  carry: Carrier<Reply>,
): Promise<Reply> {
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';

  const controller = new AbortController();
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepAlive = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  };

  keepAlive();
  try {
    return await carry({
      url: backendUrl + path,
      method,
      headers,
      body: JSON.stringify(body),
      signal,
      keepAlive,
    });
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (signal.aborted)
      throw new ApiError('timeout', 'The server took too long to answer. Please try again.');
    onlineManager.setOnline(false);
    throw new ApiError('unreachable', "This needs a connection. Try again when you're back online.");
  } finally {
    clearTimeout(timer);
  }
}
