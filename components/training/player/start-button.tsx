import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Workout } from '@/contract/workouts';
import { useAccount } from '@/hooks/use-account';
import { useKeptRides } from '@/hooks/use-kept-rides';
import { isResumable, newRide } from '@/lib/player/kept-rides';
import { openPlayer } from '@/lib/player/open-player';

export function StartButton({ workout }: { workout: Workout }): ReactNode {
  const riderId = useAccount().id;
  const begun = useKeptRides().find((ride) => ride.workout.id === workout.id && isResumable(ride));
  return (
    <Button
      icon="play"
      label={begun ? 'Resume' : 'Start'}
      spokenLabel={`${begun ? 'Resume' : 'Start'} ${workout.title}`}
      onPress={() => openPlayer(begun ?? newRide(riderId, workout))}
    />
  );
}
