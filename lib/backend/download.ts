import { routes } from '@/contract/routes';

import { callRoute, type InputArgs } from './api';
import { fetchAccepted } from './exchange';
import { handOverFile } from './hand-over-file';

type FileRoute = 'exportAccount' | 'getWorkoutFile';

async function readChunks(response: Response, onChunk: () => void): Promise<Uint8Array<ArrayBuffer>[]> {
  const chunks = [];
  const reader = response.body?.getReader();
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    chunks.push(read.value);
    onChunk();
  }
  return chunks;
}

/** Opens the share sheet on a phone and saves the file in a browser. It times out only when bytes stop flowing. */
export async function downloadFile<Name extends FileRoute>(
  fileName: string,
  name: Name,
  ...[input]: InputArgs<Name>
): Promise<void> {
  const chunks = await callRoute(routes[name], input as object | void, async (request) =>
    readChunks(await fetchAccepted(request), request.keepAlive),
  );
  await handOverFile(fileName, chunks);
}
