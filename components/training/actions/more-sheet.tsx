import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentDate } from '@/hooks/use-current-date';
import { formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatWorkoutSize } from '@/lib/format/workouts';

import type { ActionSheetProps } from './action-sheet-props';

const ACTIONS = [
  { sheet: 'resize', icon: 'timer-outline', title: 'Make it shorter or longer' },
  { sheet: 'send', icon: 'share-outline', title: 'Send to bike' },
  { sheet: 'log', icon: 'checkmark-circle-outline', title: 'I did this' },
  {
    sheet: 'day',
    icon: 'calendar-outline',
    title: 'Change this day',
    subtitle: 'Group ride, day off or second workout',
  },
] as const;

export function MoreSheet({ workout, onSwitch, onClose }: ActionSheetProps): ReactNode {
  const today = useCurrentDate();
  return (
    <Sheet
      title={workout.title}
      subtitle={joinFacts(formatDay(workout.date, today), formatWorkoutSize(workout))}
      onClose={onClose}
    >
      <RowGroup>
        {ACTIONS.filter(({ sheet }) => sheet !== 'log' || workout.date <= today).map(({ sheet, ...row }) => (
          <ListRow key={sheet} {...row} onPress={() => onSwitch(sheet)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
