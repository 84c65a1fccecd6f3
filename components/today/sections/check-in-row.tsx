import { type ReactNode, useState } from 'react';

import { openAvailability, openConnect } from '@/components/training/links';
import { LogRideSheet } from '@/components/training/log-ride-sheet';
import { SlimRow } from '@/components/training/slim-row';
import { TimeOffSheet } from '@/components/training/time-off/time-off-sheet';
import { TIME_OFF_WORDS } from '@/components/training/time-off/time-off-words';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Offer } from '@/contract/plans';
import { type LocalDate, plusDays } from '@/domain/calendar';
import type { TimeOffKind } from '@/domain/rider';

interface CheckInRowProps {
  offer: Offer;
  date: LocalDate;
  planEnd: LocalDate;
  onDismiss: () => void;
}

/** After a week with no ride. Time off or a ride answers it, so backing out of their sheets leaves it open. */
export function CheckInRow({ offer, date, planEnd, onDismiss }: CheckInRowProps): ReactNode {
  const [sheet, setSheet] = useState<'answers' | 'log' | TimeOffKind | null>(null);
  const close = (): void => setSheet(null);
  const leaveFor = (open: () => void) => (): void => {
    onDismiss();
    open();
  };

  return (
    <>
      <SlimRow icon="chatbubble-ellipses-outline" label={offer.title} onPress={() => setSheet('answers')} />
      {sheet === 'answers' && (
        <Sheet title={offer.title} onClose={close}>
          <Text variant="secondary">{offer.reason}</Text>
          <RowGroup>
            <ListRow icon={TIME_OFF_WORDS.ill.icon} title="I was ill" onPress={() => setSheet('ill')} />
            <ListRow icon={TIME_OFF_WORDS.away.icon} title="I was away" onPress={() => setSheet('away')} />
            <ListRow
              icon="create-outline"
              title="I rode without recording it"
              onPress={() => setSheet('log')}
            />
            <ListRow icon="unlink-outline" title="My rides aren't here" onPress={leaveFor(openConnect)} />
            <ListRow
              icon="calendar-outline"
              title="My usual days have changed"
              onPress={leaveFor(openAvailability)}
            />
            <ListRow icon="checkmark-outline" title="Just a busy week" trailing={null} onPress={onDismiss} />
          </RowGroup>
        </Sheet>
      )}
      {sheet === 'log' && <LogRideSheet onClose={close} />}
      {(sheet === 'ill' || sheet === 'away') && (
        <TimeOffSheet
          kind={sheet}
          firstDay={plusDays(date, -7)}
          lastDay={plusDays(date, -1)}
          planEnd={planEnd}
          onClose={close}
        />
      )}
    </>
  );
}
