import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { RideMatch } from '@/contract/match';
import { useApiMutation } from '@/hooks/use-api';
import { formatDuration } from '@/lib/format/durations';
import { showFailure, showToast } from '@/lib/toast';

export function JoinedRides({ ride: { id, joined } }: { ride: RideMatch & { id: string } }): ReactNode {
  const parting = useApiMutation('linkRide');
  if (!joined) return null;

  const parts = joined.rides.map(
    (part) =>
      `${formatDuration(part.durationSec)} from ${part.localTime}${part.id === id ? ' (this one)' : ''}`,
  );
  function leaveOut(): void {
    parting.mutate(
      { params: { id }, body: { workoutId: null } },
      {
        onSuccess: () => showToast('This recording is no longer part of the workout.'),
        onError: showFailure,
      },
    );
  }

  return (
    <Notice
      icon="git-merge-outline"
      title={`One workout in ${parts.length} recordings`}
      message={`${parts.join(', then ')}.`}
      actions={[{ label: 'Leave this one out', onPress: leaveOut }]}
    />
  );
}
