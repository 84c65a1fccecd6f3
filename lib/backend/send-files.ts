// React Native builds a FormData in memory, which an archive can outgrow, and expo-file-system's own form holds
// only one file. So the form is put together on disk and sent from there.
import { delay } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import { ApiError } from './api-error';
import type { PickedFile, SendFiles } from './picked-file';

const CHUNK_BYTES = 4 * 2 ** 20;
const UNREADABLE =
  "The files couldn't be read. Check that this phone has room for a copy, and choose them again.";

async function appendFile(form: File, uri: string, keepAlive: () => void): Promise<void> {
  const source = new File(uri).open(FileMode.ReadOnly);
  try {
    for (let left = source.size ?? 0; left > 0; left -= CHUNK_BYTES) {
      form.write(source.readBytes(Math.min(left, CHUNK_BYTES)), { append: true });
      keepAlive();
      // Reading and writing block the screen, so it gets a turn between chunks.
      await delay(0);
    }
  } finally {
    source.close();
  }
}

async function writeForm(
  form: File,
  boundary: string,
  files: PickedFile[],
  keepAlive: () => void,
): Promise<void> {
  form.create();
  for (const { name, uri } of files) {
    const disposition = `form-data; name="file"; filename="${encodeURIComponent(name)}"`;
    const head = `--${boundary}\r\nContent-Disposition: ${disposition}\r\nContent-Type: application/octet-stream`;
    form.write(`${head}\r\n\r\n`, { append: true });
    await appendFile(form, uri, keepAlive);
    form.write('\r\n', { append: true });
  }
  form.write(`--${boundary}--\r\n`, { append: true });
}

export const sendFiles: SendFiles = async ({ url, headers, signal, keepAlive }, files, onProgress) => {
  const boundary = randomUUID();
  const form = new File(Paths.cache, `${boundary}.form`);
  try {
    await writeForm(form, boundary, files, keepAlive).catch(() => {
      throw new ApiError('unreadable_file', UNREADABLE);
    });
    return await form.upload(url, {
      headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  } finally {
    if (form.exists) form.delete();
  }
};
