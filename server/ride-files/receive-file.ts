import type { FastifyRequest } from 'fastify';

import { MB } from '@/contract/limits';

import { ApiError } from '../http/api-error';

/** The request's one file, which is small enough to be read at once. `noun` begins a sentence: "A course file". */
export async function receiveFile(request: FastifyRequest, maxBytes: number, noun: string): Promise<Buffer> {
  if (!request.isMultipart()) throw new ApiError('unsupported_type', 'Send the file as a multipart form.');
  const bytes = await request
    .file({ limits: { fileSize: maxBytes, parts: 10 } })
    .then((part) => part?.toBuffer())
    .catch((error: unknown) => {
      if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) return undefined;
      throw new ApiError('too_large', `${noun} can be at most ${maxBytes / MB} MB.`);
    });
  if (!bytes) throw new ApiError('invalid_input', "The file didn't arrive whole. Try again.");
  return bytes;
}
