import type { SendFiles } from './picked-file';

/** Through XMLHttpRequest, because fetch reports no upload progress. */
export const sendFiles: SendFiles = ({ method, url, headers, signal }, files, onProgress) =>
  new Promise((resolve, reject) => {
    const form = new FormData();
    for (const { name, file } of files) if (file) form.append('file', file, name);

    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = reject;
    xhr.onabort = reject;
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
