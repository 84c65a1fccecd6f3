import type { FastifyRequest } from 'fastify';

import { type CourseFile, MAX_COURSE_FILE_BYTES } from '@/contract/events';
import { courseFrom } from '@/domain/events/course';
import { cleanLabel } from '@/domain/ride/label';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import { ApiError } from '../http/api-error';
import { readProfile } from '../ride-files/read-ride-file';
import { receiveFile } from '../ride-files/receive-file';

function unlessRefused<Result extends object>(result: Result | Refusal): Result {
  if (isRefusal(result)) throw new ApiError('invalid_input', result.refusal);
  return result;
}

export async function receiveCourse(request: FastifyRequest): Promise<CourseFile> {
  const bytes = await receiveFile(request, MAX_COURSE_FILE_BYTES, 'A course file');
  const { name, points } = unlessRefused(await readProfile(bytes, MAX_COURSE_FILE_BYTES));
  const { altitudesM, ...terrain } = unlessRefused(courseFrom(points));
  return { ...terrain, name: cleanLabel(name), course: altitudesM.join(' ') };
}
