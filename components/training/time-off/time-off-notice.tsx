import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import type { TimeOffEntry } from '@/contract/plans';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { showFailure } from '@/lib/toast';

import { TIME_OFF_WORDS } from './time-off-words';

/** Time off that is running or still ahead, and the way to end it. */
export function TimeOffNotice({ id, kind, from, to }: TimeOffEntry): ReactNode {
  const hasBegun = from <= useCurrentDate();
  const { mutate: end, isPending } = useApiMutation('endTimeOff');
  const { icon, name, promise, ending } = TIME_OFF_WORDS[kind];
  return (
    <Notice
      icon={icon}
      title={
        hasBegun
          ? `${name} until ${formatDate(to, 'shortWithWeekday')}`
          : `${name} ${formatDateRange(from, to)}`
      }
      message={promise}
      actions={[
        {
          label: hasBegun ? ending : 'Cancel time off',
          busy: isPending,
          onPress: () => end({ params: { id } }, { onError: showFailure }),
        },
      ]}
    />
  );
}
