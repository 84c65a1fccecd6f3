import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { WorkoutFileFormat } from '@/contract/workout-files';
import type { Workout } from '@/contract/workouts';
import { downloadFile } from '@/lib/backend/download';

export function useWorkoutFile({
  id,
  date,
  family,
}: Workout): UseMutationResult<void, Error, WorkoutFileFormat> {
  return useMutation({
    mutationFn: (format) =>
      downloadFile(`${date}-${family}.${format}`, 'getWorkoutFile', { params: { id }, query: { format } }),
  });
}
