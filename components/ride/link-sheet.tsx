import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/choice-card';
import { ConnectionNote } from '@/components/ui/connection-note';
import { Sheet } from '@/components/ui/sheet';
import type { Ride } from '@/contract/rides';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { showToast } from '@/lib/toast';

const NO_WORKOUT = {
  id: null,
  title: 'No workout',
  subtitle: 'The ride keeps its load, and loses its score',
};

export function LinkSheet({
  ride: { id, workout, linkableWorkouts },
  onClose,
}: {
  ride: Ride;
  onClose: () => void;
}): ReactNode {
  const workouts = linkableWorkouts.map(({ date, plannedSec, ...named }) => ({
    ...named,
    subtitle: joinFacts(formatDate(date, 'shortWithWeekday'), formatDuration(plannedSec)),
  }));
  const choices = workout ? [NO_WORKOUT, ...workouts] : workouts;
  const [chosen, setChosen] = useState(choices[0]);
  const linking = useApiMutation('linkRide');
  const isOnline = useIsOnline();

  function onSuccess(): void {
    onClose();
    showToast(chosen.id ? `Linked to ${chosen.title}.` : 'Unlinked from its workout.');
  }

  const footer = (
    <>
      <ConnectionNote error={linking.error} />
      <Button
        label={chosen.id ? 'Link ride' : 'Unlink ride'}
        busy={linking.isPending}
        disabled={!isOnline}
        onPress={() => linking.mutate({ params: { id }, body: { workoutId: chosen.id } }, { onSuccess })}
      />
    </>
  );

  return (
    <Sheet
      title="Which workout was this?"
      subtitle={workout ? `Now linked to ${workout.title}` : 'The ride is scored against it'}
      footer={footer}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Workout" className="gap-2">
        {choices.map((choice) => (
          <ChoiceCard
            key={choice.id}
            title={choice.title}
            subtitle={choice.subtitle}
            chosen={choice.id === chosen.id}
            onPress={() => setChosen(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
