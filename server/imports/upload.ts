import { unescape } from 'node:querystring';

import type { MultipartFile } from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { KB, LIMITS } from '@/contract/limits';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { ServerContext } from '../context';
import { rideImports } from '../db/schema/imports';
import { ApiError } from '../http/api-error';
import { enqueue, PRIORITY } from '../jobs/job';
import { type ChunkWriter, chunkWriter } from './chunks';
import { ifDamaged } from './file-content';
import { shownName } from './file-names';
import { IMPORT_RIDES, type ImportRef } from './import-job';
import { addPendingFiles, type FoundFile } from './pending-files';
import { refuseWhenFull, waitingRoom } from './quota';
import { IMPORT_REFUSALS } from './refusals';

/** Room for the form's own boundaries and headers around an archive of the largest size. */
const FORM_BYTES = 64 * KB;
const ZIP_MARK = 'PK';

/** A ride file past its limit is stored no further. Its size gets it refused later, without sinking the rest. */
async function receiveFile(
  part: MultipartFile,
  writer: ChunkWriter,
  roomBytes: number,
): Promise<FoundFile | Refusal> {
  const start = writer.position();
  let head = '';
  let size = 0;
  for await (const piece of part.file as AsyncIterable<Buffer>) {
    head += piece.toString('latin1', 0, ZIP_MARK.length - head.length);
    size += piece.length;
    if (size > roomBytes) return IMPORT_REFUSALS.tooLarge;
    if (size <= LIMITS.rideFileBytes || head === ZIP_MARK) await writer.write(piece);
  }
  return {
    // React Native percent-encodes file names.
    name: shownName(unescape(part.filename ?? '')),
    start,
    end: writer.position(),
    unpackedBytes: size,
    packing: 'none',
    isArchive: head === ZIP_MARK,
    depth: 0,
    listing: null,
  };
}

async function receiveFiles(request: FastifyRequest, writer: ChunkWriter): Promise<FoundFile[] | Refusal> {
  const files: FoundFile[] = [];
  let roomBytes = LIMITS.archiveBytes;
  for await (const part of request.files({ limits: { fileSize: Infinity, parts: Infinity, fields: 10 } })) {
    if (files.length === LIMITS.uploadActivities) return IMPORT_REFUSALS.tooManyActivities;
    const file = await receiveFile(part, writer, roomBytes);
    if (isRefusal(file)) return file;
    files.push(file);
    roomBytes -= file.unpackedBytes;
  }
  await writer.flush();
  return files;
}

async function receive(ctx: ServerContext, ref: ImportRef, request: FastifyRequest): Promise<void> {
  if ((await waitingRoom(ctx.db, ref.riderId)) < 0)
    throw new ApiError('too_many_tries', IMPORT_REFUSALS.tooMuchWaiting.refusal);
  const writer = chunkWriter(ctx.db, ref, 0);
  const files = await receiveFiles(request, writer).catch(ifDamaged(null));
  if (!files) throw new ApiError('invalid_input', "The upload didn't arrive whole. Try again.");
  if (isRefusal(files)) throw new ApiError('too_large', files.refusal);
  if (files.length === 0) throw new ApiError('invalid_input', 'Choose at least one file to import.');

  await ctx.db.transaction(async (tx) => {
    await addPendingFiles(tx, ref, files, { share: 1, emptyResultId: null });
    await tx
      .update(rideImports)
      .set({ status: 'running', uploadedBytes: writer.position(), storedBytes: writer.position() })
      .where(eq(rideImports.id, ref.importId));
    // A file or two is done within this first slice, so it doesn't queue behind other riders' archives.
    await enqueue(tx, { ...IMPORT_RIDES, priority: PRIORITY.normal }, ref);
  });
}

/** Stores the request's files and queues their import. Gives the import's id. */
export async function receiveUpload(
  ctx: ServerContext,
  riderId: string,
  request: FastifyRequest,
): Promise<string> {
  if (!request.isMultipart()) throw new ApiError('unsupported_type', 'Send the files as a multipart form.');
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  if (declaredBytes > LIMITS.archiveBytes + FORM_BYTES) {
    throw new ApiError('too_large', IMPORT_REFUSALS.tooLarge.refusal);
  }
  await refuseWhenFull(ctx.db, riderId);
  const [{ id }] = await ctx.db
    .insert(rideImports)
    .values({ userId: riderId, status: 'receiving', storedBytes: declaredBytes })
    .returning();
  try {
    await receive(ctx, { riderId, importId: id }, request);
    return id;
  } catch (error) {
    await ctx.db.delete(rideImports).where(eq(rideImports.id, id));
    throw error;
  }
}
