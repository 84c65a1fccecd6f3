import { type ReactNode, useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { SwitchRow } from '@/components/ui/switch-row';
import type { RiderEvent } from '@/contract/events';
import type { ApiMutation } from '@/hooks/use-api';
import { formatCount } from '@/lib/format/numbers';

interface RemoveEventDialogProps {
  event: RiderEvent;
  laterWeeks: number;
  removal: ApiMutation<'removeEvent'>;
  onClose: () => void;
}

export function RemoveEventDialog({
  event,
  laterWeeks,
  removal,
  onClose,
}: RemoveEventDialogProps): ReactNode {
  const [withLaterWeeks, setWithLaterWeeks] = useState(false);
  const remove = (): void =>
    removal.mutate({ params: { id: event.id }, query: { withLaterWeeks: String(withLaterWeeks) } });
  return (
    <Dialog
      destructive
      icon="trash-outline"
      title="Remove this event?"
      message={
        event.ride
          ? 'Its ride stays in Rides, under its own name.'
          : 'Your plan will no longer make room for it.'
      }
      confirm={{ label: 'Remove', onPress: remove, busy: removal.isPending }}
      error={removal.error?.message}
      onClose={onClose}
    >
      {laterWeeks > 0 && (
        <SwitchRow
          title={`Also the ${formatCount(laterWeeks, 'later week')}`}
          value={withLaterWeeks}
          onChange={setWithLaterWeeks}
        />
      )}
    </Dialog>
  );
}
