import { type ReplyOf, type RouteName, routes } from '@/contract/routes';

import { callRoute, type InputArgs } from './api';
import { throwRefusal } from './exchange';
import type { OnProgress, PickedFile } from './picked-file';
import { sendFiles } from './send-files';

type UploadRoute = {
  [Name in RouteName]: (typeof routes)[Name] extends { body: 'multipart' } ? Name : never;
}[RouteName];

/** The call times out only when bytes stop flowing. */
export function uploadFiles<Name extends UploadRoute>(
  name: Name,
  input: InputArgs<Name>[0],
  files: PickedFile[],
  onProgress?: OnProgress,
): Promise<ReplyOf<Name>> {
  return callRoute(routes[name], input as object | void, async (request) => {
    const { status, body } = await sendFiles(request, files, (share) => {
      request.keepAlive();
      onProgress?.(share);
    });
    return status < 300 ? JSON.parse(body) : throwRefusal(JSON.parse(body));
  });
}
