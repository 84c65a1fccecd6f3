import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { z } from 'zod';

import { Button } from '@/components/ui/button';
import { ChoiceCard } from '@/components/ui/choice-card';
import { ConnectionNote } from '@/components/ui/connection-note';
import { Sheet } from '@/components/ui/sheet';
import type { linkSchema } from '@/contract/match';
import type { Ride } from '@/contract/rides';
import { useApiMutation } from '@/hooks/use-api';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { showToast } from '@/lib/toast';

interface Choice {
  title: string;
  subtitle: string;
  action: string;
  outcome: string;
  body: z.input<typeof linkSchema>;
}

const NO_WORKOUT: Choice = {
  title: 'No workout',
  subtitle: 'The ride keeps its load, and no longer counts as that workout',
  action: 'Unlink ride',
  outcome: 'Unlinked from its workout.',
  body: { workoutId: null },
};

function choicesFor({ id, title, date, plannedSec, isTaken }: Ride['linkableWorkouts'][number]): Choice[] {
  const link = { title, action: 'Link ride', outcome: `Linked to ${title}.`, body: { workoutId: id } };
  if (!isTaken)
    return [
      { ...link, subtitle: joinFacts(formatDate(date, 'shortWithWeekday'), formatDuration(plannedSec)) },
    ];
  return [
    {
      title: `Part of ${title}`,
      subtitle: 'Scored as one with the ride that has it now',
      action: 'Join rides',
      outcome: `Joined to ${title}.`,
      body: { workoutId: id, isJoined: true },
    },
    { ...link, subtitle: 'In place of the ride that has it now' },
  ];
}

export function LinkSheet({
  ride: { id, workout, linkableWorkouts },
  onClose,
}: {
  ride: Ride;
  onClose: () => void;
}): ReactNode {
  const workouts = linkableWorkouts.flatMap(choicesFor);
  const choices = workout ? [NO_WORKOUT, ...workouts] : workouts;
  const [chosen, setChosen] = useState(choices[0]);
  const linking = useApiMutation('linkRide');
  const isOnline = useIsOnline();

  function onSuccess(): void {
    onClose();
    showToast(chosen.outcome);
  }

  const footer = (
    <>
      <ConnectionNote error={linking.error} />
      <Button
        label={chosen.action}
        busy={linking.isPending}
        disabled={!isOnline}
        onPress={() => linking.mutate({ params: { id }, body: chosen.body }, { onSuccess })}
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
        {choices.map((choice, index) => (
          <ChoiceCard
            key={index}
            title={choice.title}
            subtitle={choice.subtitle}
            chosen={isEqual(choice.body, chosen.body)}
            onPress={() => setChosen(choice)}
          />
        ))}
      </View>
    </Sheet>
  );
}
