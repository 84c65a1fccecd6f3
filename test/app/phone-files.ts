import { File, Paths, type UploadOptions } from 'expo-file-system';

/** A file as the document picker leaves it, in expo-file-system's own in-memory disk. */
export function aPickedFile(name = 'ride.fit', content: string | Uint8Array = 'a ride') {
  const file = new File(Paths.cache, 'DocumentPicker', crypto.randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return { name, uri: file.uri, size: file.size, lastModified: 0 };
}

/** Carries an upload to the in-memory backend. It reports half of the bytes as sent, and then the reply. */
export async function uploadThroughFetch(this: File, url: string, options: UploadOptions = {}) {
  const { headers, signal, onProgress } = options;
  onProgress?.({ bytesSent: 1, totalBytes: 2 });
  const response = await fetch(url, { method: 'POST', body: this.bytesSync(), headers, signal });
  return { status: response.status, body: await response.text(), headers: {} };
}
