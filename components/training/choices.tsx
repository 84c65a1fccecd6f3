import { uniqBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { SetDay } from '@/contract/plans';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUndo } from '@/hooks/use-undo';
import { formatDuration } from '@/lib/format/durations';
import { formatNearDay } from '@/lib/format/workouts';
import { removeActions } from '@/lib/offline/action-queue';
import type { ShownChoice, ShownWorkout } from '@/lib/offline/workout-action';

const CHOICE_WORDS: Record<ShownChoice['kind'], (workout: ShownWorkout) => string> = {
  add: () => 'You added this',
  skip: ({ skipReason }) => (skipReason ? `You skipped this: ${skipReason}` : 'You skipped this'),
  move: ({ date, movedFrom }) =>
    movedFrom && movedFrom !== date
      ? `You moved this from ${formatNearDay(movedFrom, date)}`
      : 'You moved this',
  swap: () => 'You swapped this in',
  resize: () => 'You set its length',
  ease: () => 'You eased this for your legs',
  complete: () => 'You marked this as done',
};

/** Marks something as the rider's own decision, and takes it back. */
function ChoiceLine({
  words,
  changeId,
  canUndo,
  isPending,
}: Omit<ShownChoice, 'kind'> & { words: string }): ReactNode {
  const undoing = useUndo();
  const isOnline = useIsOnline();
  return (
    <View className={`flex-row items-center gap-1.5 ${canUndo ? '' : 'py-2'}`}>
      <Icon name="pin" size={15} tone="soft" />
      <Text variant="caption" tone="soft" numberOfLines={3} className="flex-1">
        {words}
      </Text>
      {canUndo && (
        <Button
          variant="plain"
          label="Undo"
          spokenLabel={`Undo: ${words}`}
          busy={undoing.isPending}
          // With a connection it is already on its way, and can be undone once it has arrived.
          disabled={isPending && isOnline}
          onPress={() =>
            isPending ? removeActions(({ actionId }) => actionId === changeId) : undoing.mutate(changeId)
          }
        />
      )}
    </View>
  );
}

/** Of two choices of one kind, the later shows. Undoing it brings back the earlier. */
export function WorkoutChoices({
  workout,
  className,
}: {
  workout: ShownWorkout;
  className?: string;
}): ReactNode {
  const choices = uniqBy([...workout.choices].reverse(), ({ kind }) => kind).reverse();
  if (choices.length === 0) return null;
  return (
    <View className={className}>
      {choices.map(({ kind, ...choice }) => (
        <ChoiceLine key={kind} {...choice} words={CHOICE_WORDS[kind](workout)} />
      ))}
    </View>
  );
}

function setDayWords({ minutes, isGroupRide }: SetDay): string {
  if (minutes === 0) return 'You took this day off';
  return isGroupRide ? 'You made this a group ride' : `You gave this day ${formatDuration(minutes * 60)}`;
}

export function DayChoice({ setDay }: { setDay: SetDay }): ReactNode {
  const today = useCurrentDate();
  return <ChoiceLine words={setDayWords(setDay)} changeId={setDay.changeId} canUndo={setDay.date >= today} />;
}
