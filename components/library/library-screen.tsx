import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PreviewCard } from '@/components/training/effects';
import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { dateField } from '@/contract/fields';
import type { ActionResult } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { useScreenQuery } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useDays } from '@/hooks/use-days';
import { type Edit, usePreview } from '@/hooks/use-preview';
import { apiQuery } from '@/lib/backend/api-query';
import { formatDate } from '@/lib/format/dates';
import { formatNearDay } from '@/lib/format/workouts';
import { goBack } from '@/lib/go-back';

import { firstFilter, type LibraryFilter } from './library-filter';
import { FilterFields } from './sections/filter-fields';
import { LibraryList } from './sections/library-list';

function editOf(alternativeId: string, date: LocalDate, workoutId: string | undefined): Edit {
  return workoutId
    ? { route: 'swapWorkout', input: { params: { id: workoutId }, body: { alternativeId } } }
    : { route: 'addWorkout', input: { body: { date, alternativeId } } };
}

/** The one thing most worth knowing before saving. The rest is listed under the workouts. */
function gistOf({ warnings, effects }: ActionResult, date: LocalDate): string {
  const otherDays = effects.filter((effect) => effect.date !== date).map(({ headline }) => `${headline}.`);
  const [first = 'No other day changes.', ...more] = [...warnings, ...otherDays];
  return more.length > 0 ? `${first} Scroll down for the rest.` : first;
}

/** Any workout, to add to `date` or to put in place of `workoutId`. */
export function LibraryScreen(): ReactNode {
  const { workoutId, ...link } = useLocalSearchParams<{ date?: string; workoutId?: string }>();
  const today = useCurrentDate();
  const date = dateField.safeParse(link.date).data ?? today;
  const day = useDays(date, date).data?.[0];
  const replaced = day?.workouts.find(({ id }) => id === workoutId);
  const [filter = firstFilter(day, replaced), setFilter] = useState<LibraryFilter>();
  const [chosenId, setChosenId] = useState<string>();
  const library = useScreenQuery({ ...apiQuery('getLibrary', { query: filter }), gcTime: 0 });
  const chosen = library.data?.workouts.find(({ id }) => id === chosenId) ?? library.data?.workouts.at(0);
  const dayName = date === today ? 'today' : formatNearDay(date, today);
  const preview = usePreview(chosen ? editOf(chosen.id, date, workoutId) : null, {
    message: `${chosen?.title} is planned for ${dayName}.`,
    onDone: goBack,
  });
  const result = preview.isWorking ? undefined : preview.result;

  return (
    <PushedScreen
      title={workoutId ? 'Swap this workout' : 'Add a workout'}
      subtitle={replaced ? `In place of ${replaced.title}` : formatDate(date, 'longWithWeekday')}
      footer={
        <>
          <View className="min-h-9 justify-center">
            {result && (
              <Text
                variant="chip"
                tone={result.warnings.length > 0 ? 'caution' : 'soft'}
                numberOfLines={3}
                className="text-center"
              >
                {gistOf(result, date)}
              </Text>
            )}
            <ConnectionNote error={preview.error} />
          </View>
          <Button label={workoutId ? 'Swap it in' : `Add to ${dayName}`} {...preview.save} />
        </>
      }
    >
      <FilterFields filter={filter} onChange={setFilter} />
      <QueryView query={library} skeleton={[22, 106, 106, 106]}>
        {(loaded) => <LibraryList library={loaded} chosenId={chosen?.id} onChoose={setChosenId} />}
      </QueryView>
      <PreviewCard preview={preview} />
    </PushedScreen>
  );
}
