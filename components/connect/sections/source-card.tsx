import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isImportingHistory } from '@/components/training/imports/history-progress';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatusMark } from '@/components/ui/status-mark';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { Connection } from '@/contract/connections';
import type { LocalDate } from '@/domain/calendar';
import { formatLastSync, SOURCE_NAMES } from '@/lib/format/origins';

import type { SourceControls } from '../use-connect-screen';
import { HistoryStatus } from './history-status';
import { MissedRides } from './missed-rides';
import { SourceHeading } from './source-heading';

const SOURCES = {
  strava: { icon: 'map-outline', offer: 'Rides from any app or device' },
  garmin: { icon: 'watch-outline', offer: 'Edge computers and watches' },
  wahoo: { icon: 'speedometer-outline', offer: 'ELEMNT and the Wahoo app' },
} as const;

const STATUS_LOOKS = {
  unlinked: { label: 'Not linked', icon: 'ellipse-outline', tone: 'muted' },
  linked: { label: 'Linked', icon: 'checkmark-circle', tone: 'good' },
  expired: { label: 'Expired', icon: 'alert-circle', tone: 'caution' },
  revoked: { label: 'Revoked', icon: 'alert-circle', tone: 'caution' },
} as const;

interface SourceCardProps {
  connection: Connection;
  controls: SourceControls;
  today: LocalDate;
  isOnline: boolean;
  onUnlink: () => void;
}

export function SourceCard({ connection, controls, today, isOnline, onUnlink }: SourceCardProps): ReactNode {
  const { provider, status, lastSyncAt } = connection;
  const name = SOURCE_NAMES[provider];
  const isLinked = status === 'linked';
  const hasAccess = controls.addFiles !== null;
  const isBroken = status === 'expired' || status === 'revoked';
  const button = { variant: 'quiet', className: 'grow', disabled: !isOnline } as const;
  const linkButton = {
    ...button,
    icon: 'link-outline',
    busy: controls.isLinking,
    onPress: controls.link,
  } as const;

  return (
    <Card className="gap-3">
      <SourceHeading
        icon={SOURCES[provider].icon}
        name={name}
        note={status === 'unlinked' ? SOURCES[provider].offer : formatLastSync(lastSyncAt, today)}
      >
        <StatusMark {...STATUS_LOOKS[status]} />
      </SourceHeading>
      {isBroken && (
        <Text variant="secondary">{`New rides won't arrive from ${name} until you reconnect.`}</Text>
      )}
      {isLinked && controls.isJustLinked && (
        <Text
          role="alert"
          variant="secondary"
          tone="good"
        >{`${name} is linked. New rides will arrive by themselves.`}</Text>
      )}
      {isLinked && hasAccess && <HistoryStatus connection={connection} />}
      {isLinked && connection.takesWorkouts && (
        <View className="-mb-2 border-t border-line">
          <SwitchRow
            title={`Send workouts to ${name}`}
            subtitle={`Shares your next 7 days with ${name}, and keeps them up to date on your bike computer.`}
            value={connection.sendsWorkouts}
            disabled={!isOnline}
            onChange={controls.sendWorkouts}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {status === 'unlinked' && <Button {...linkButton} label={`Connect with ${name}`} />}
        {isBroken && <Button {...linkButton} label="Reconnect" spokenLabel={`Reconnect ${name}`} />}
        {isLinked && hasAccess && connection.givesHistory && !isImportingHistory(connection) && (
          <Button
            {...button}
            icon="time-outline"
            label="Import history"
            spokenLabel={`Import history from ${name}`}
            busy={controls.isAskingForHistory}
            onPress={controls.importHistory}
          />
        )}
        {status !== 'unlinked' && (
          <Button
            {...button}
            icon="unlink-outline"
            label="Unlink"
            spokenLabel={`Unlink ${name}`}
            onPress={onUnlink}
          />
        )}
      </View>
      {connection.missed.length > 0 && (
        <MissedRides connection={connection} controls={controls} isOnline={isOnline} />
      )}
    </Card>
  );
}
