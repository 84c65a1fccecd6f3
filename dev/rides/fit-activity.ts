import { type FitActivity, writeFitActivity } from '@/domain/fit/activity';

export function encodeFitActivity(activity: FitActivity): Buffer<ArrayBuffer> {
  const writing = writeFitActivity(activity);
  let step = writing.next();
  while (!step.done) step = writing.next();
  return Buffer.from(step.value);
}
