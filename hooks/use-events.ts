import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';

import type { CourseFile, Debrief, RiderEvent } from '@/contract/events';
import type { LocalDate } from '@/domain/calendar';
import { apiQuery } from '@/lib/backend/api-query';
import { uploadFiles } from '@/lib/backend/upload';
import { deletePickedFiles } from '@/lib/cache/cached-files';

import { useScreenQuery } from './use-api';

/** One reply holds every event's page, so all of them open offline. */
export function useEvents(): UseQueryResult<RiderEvent[]> {
  return useScreenQuery({ ...apiQuery('getEvents'), select: ({ events }) => events });
}

export function useDebrief(date: LocalDate): UseQueryResult<Debrief> {
  return useScreenQuery(apiQuery('getDebrief', { params: { date } }));
}

/** Gives null if the rider picks no file. */
export function useCoursePicker(): UseMutationResult<CourseFile | null, Error, void> {
  return useMutation({
    async mutationFn() {
      const { assets } = await getDocumentAsync({ base64: false });
      if (!assets?.length) return null;
      return uploadFiles('readCourse', undefined, assets).finally(() => deletePickedFiles(assets));
    },
  });
}
