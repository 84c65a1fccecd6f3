import { type ReplyOf, routes } from '@/contract/routes';

import { callRoute } from './api';
import { throwRefusal, type WireRequest } from './exchange';

/** As the document picker gives it: a browser has the file itself, a phone its address. */
export interface PickedFile {
  name: string;
  uri: string;
  file?: Blob;
}

type OnProgress = (share: number) => void;

function formOf(files: PickedFile[]): FormData {
  const form = new FormData();
  for (const { name, uri, file } of files) {
    // React Native reads a part of this shape from disk, which the DOM's types don't know.
    form.append('file', file ?? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob));
  }
  return form;
}

/** Through XMLHttpRequest, because fetch reports no upload progress. */
function sendForm(request: WireRequest, form: FormData, onProgress: OnProgress): Promise<XMLHttpRequest> {
  return new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(request.method, request.url);
    xhr.responseType = 'json';
    for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => {
      request.keepAlive();
      onProgress(loaded / total);
    };
    xhr.onload = () => resolve(xhr);
    xhr.onerror = reject;
    xhr.onabort = reject;
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

/** `onProgress` gets the share sent, from 0 to 1. The call times out only when bytes stop flowing. */
export function uploadRideFiles(
  files: PickedFile[],
  onProgress: OnProgress,
): Promise<ReplyOf<'importRides'>> {
  return callRoute(routes.importRides, {}, async (request) => {
    const { status, response } = await sendForm(request, formOf(files), onProgress);
    return status < 300 ? response : throwRefusal(response);
  });
}
