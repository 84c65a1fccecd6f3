import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import type { TimeOffEntry } from '@/contract/plans';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { useApiMutation } from '@/hooks/use-api';
import { useCurrentDate } from '@/hooks/use-current-date';
import { formatDate, formatDateRange } from '@/lib/format/dates';
import { showFailure } from '@/lib/toast';

import { TimeOffSheet } from './time-off-sheet';
import { TIME_OFF_WORDS } from './time-off-words';

interface TimeOffNoticeProps {
  timeOff: TimeOffEntry;
  /** Without it, no days can be added. That takes a sheet, which can't open over another. */
  planEnd?: LocalDate;
}

/** Time off that is running or still ahead, and the ways to end or lengthen it. */
export function TimeOffNotice({ timeOff: { id, kind, from, to }, planEnd }: TimeOffNoticeProps): ReactNode {
  const hasBegun = from <= useCurrentDate();
  const { mutate, isPending } = useApiMutation('endTimeOff');
  const [isAdding, setIsAdding] = useState(false);
  const { icon, name, meanwhile, ending } = TIME_OFF_WORDS[kind];
  const span = hasBegun ? `until ${formatDate(to, 'shortWithWeekday')}` : formatDateRange(from, to);
  const end = {
    label: hasBegun ? ending : 'Cancel time off',
    busy: isPending,
    onPress: () => mutate({ params: { id } }, { onError: showFailure }),
  };
  const lengthen = { label: 'Add days', onPress: () => setIsAdding(true) };

  return (
    <>
      <Notice
        icon={icon}
        title={`${name} ${span}`}
        message={meanwhile}
        actions={planEnd && to < planEnd ? [end, lengthen] : [end]}
      />
      {isAdding && planEnd && (
        <TimeOffSheet
          kind={kind}
          firstDay={plusDays(to, 1)}
          planEnd={planEnd}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
