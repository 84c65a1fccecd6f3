import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Warnings } from '@/components/training/effects';
import { Button } from '@/components/ui/button';
import { ConnectionNote } from '@/components/ui/connection-note';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { StatusMark } from '@/components/ui/status-mark';
import { dateField } from '@/contract/fields';
import type { ActionResult } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import { useScreenQuery } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useDays } from '@/hooks/use-days';
import { type Edit, usePreview } from '@/hooks/use-preview';
import { apiQuery } from '@/lib/backend/api-query';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { formatNearDay } from '@/lib/format/workouts';
import { goBack } from '@/lib/go-back';

import { firstFilter, type LibraryFilter } from './library-filter';
import { FilterFields } from './sections/filter-fields';
import { LibraryList } from './sections/library-list';

const EFFECTS_NAMED = 2;

function editOf(alternativeId: string, date: LocalDate, workoutId: string | undefined): Edit {
  return workoutId
    ? { route: 'swapWorkout', input: { params: { id: workoutId }, body: { alternativeId } } }
    : { route: 'addWorkout', input: { body: { date, alternativeId } } };
}

function otherDaysWords({ effects }: ActionResult, date: LocalDate): string {
  const others = effects.filter((effect) => effect.date !== date).map(({ headline }) => `${headline}.`);
  const unnamed = others.splice(EFFECTS_NAMED).length;
  if (unnamed > 0) others.push(`It changes ${formatCount(unnamed, 'more day')}.`);
  return others.join(' ') || 'No other day changes.';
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
          <View aria-live="polite" className="min-h-5 items-center gap-1">
            {result && <Warnings warnings={result.warnings} />}
            {result && <StatusMark icon="shuffle-outline" tone="soft" label={otherDaysWords(result, date)} />}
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
    </PushedScreen>
  );
}
