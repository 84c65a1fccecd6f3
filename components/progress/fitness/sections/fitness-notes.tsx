import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorToken } from '@/constants/colors';
import type { FitnessReport } from '@/contract/fitness';
import { forecastToEventMorning } from '@/domain/load/daily-loads';
import { DAYS_CALIBRATING } from '@/domain/load/fitness';
import { formatDate } from '@/lib/format/dates';
import { formatSigned, formatWhole } from '@/lib/format/numbers';

function Note({
  icon,
  tone,
  children,
}: {
  icon: IconName;
  tone: ColorToken;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="secondary" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function Strong({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="secondary" weight="bold" tone="ink">
      {children}
    </Text>
  );
}

interface FitnessNotesProps {
  report: FitnessReport;
  /** The figures above are another day's. */
  isAwayFromToday: boolean;
}

export function FitnessNotes({ report, isAwayFromToday }: FitnessNotesProps): ReactNode {
  const { current, forecastFromCtl, event } = report;
  const forecast = forecastToEventMorning(report);
  const eventDay = forecast.find(({ date }) => date === event?.date);
  const end = eventDay ?? forecast.at(-1);
  return (
    <View className="gap-2 border-t border-line pt-3">
      <Note icon="pulse" tone="tsb">
        {isAwayFromToday && <Strong>As of today. </Strong>}
        {current.reading}
      </Note>
      {end && (
        <Note icon="flag" tone="accent">
          Ride the plan and you reach {eventDay ? 'event day' : formatDate(end.date, 'long')} with{' '}
          <Strong>fitness {formatWhole(end.ctl)}</Strong> and <Strong>form {formatSigned(end.tsb)}</Strong>.
          {forecastFromCtl
            ? ` That starts from ${formatWhole(forecastFromCtl)}, your coach's estimate of your real fitness.`
            : null}
        </Note>
      )}
      {current.isCalibrating && current.ctl > 0 && (
        <Note icon="hourglass-outline" tone="muted">
          <Strong>Still calibrating.</Strong> Fitness starts from zero, so it reads low until you have{' '}
          {DAYS_CALIBRATING} days of rides here.
        </Note>
      )}
    </View>
  );
}
