import { useSession } from '@/lib/session/session';

import { fetchAccepted, NOT_MODIFIED, type WireRequest } from './exchange';

/** By address, the last reply that came with an ETag. */
const tagged = new Map<string, { etag: string; reply: unknown }>();

useSession.subscribe(({ riderId }, before) => riderId !== before.riderId && tagged.clear());

/** Reads a JSON reply. Where the server says that nothing has changed, it is the one from the time before. */
export async function fetchReply(request: WireRequest): Promise<unknown> {
  const known = request.method === 'GET' ? tagged.get(request.url) : undefined;
  const headers = { ...request.headers, ...(known && { 'If-None-Match': known.etag }) };
  const response = await fetchAccepted({ ...request, headers });
  if (response.status === NOT_MODIFIED) return known?.reply;
  if (response.status === 204) return undefined;

  const reply: unknown = await response.json();
  const etag = response.headers.get('ETag');
  if (etag) tagged.set(request.url, { etag, reply });
  return reply;
}
