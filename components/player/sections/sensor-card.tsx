import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Stat } from '@/components/ui/stat';
import { type StatusLook, StatusMark } from '@/components/ui/status-mark';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useIsOneColumn } from '@/hooks/use-room-for-text';
import type { Sensor, SensorState } from '@/lib/sensors/sensor';
import type { Sensors } from '@/lib/sensors/sensors';

import { adviceFor, CONTROL_REFUSED, SENSOR_WORDS } from '../sensor-words';
import { useLiveSample } from '../use-sensors';

const STATUSES: Record<SensorState['status'], StatusLook> = {
  unpaired: { label: 'Not paired', icon: 'ellipse-outline', tone: 'muted' },
  searching: { label: 'Searching…', icon: 'search', tone: 'caution' },
  connecting: { label: 'Connecting…', icon: 'sync', tone: 'caution' },
  connected: { label: 'Connected', icon: 'checkmark-circle', tone: 'good' },
};

interface SensorProps {
  sensor: Sensor;
  sensors: Sensors;
}

function LiveReading({ sensor: { kind }, sensors }: SensorProps): ReactNode {
  const { power, hr, cadence } = useLiveSample(sensors, kind);
  const [value, unit] = kind === 'strap' ? [hr, 'bpm'] : [power, 'W'];
  const live = cadence === null ? 'Live' : `Live · ${cadence} rpm`;
  return (
    <Stat
      size="title"
      className={useIsOneColumn() ? '' : 'items-end'}
      value={value ?? '–'}
      unit={unit}
      label={value === null ? 'No reading' : live}
    />
  );
}

function ErgSwitch({ sensors, hasFtp }: { sensors: Sensors; hasFtp: boolean }): ReactNode {
  const { isOn, isRefused } = useStore(sensors.erg);
  if (!hasFtp)
    return <ListRow title="No ERG mode" subtitle="The trainer can hold watts once you have an FTP." />;
  const whenOn = isRefused ? CONTROL_REFUSED : 'The trainer holds the watts';
  return (
    <SwitchRow
      title="ERG mode"
      subtitle={isOn ? whenOn : 'You hold the watts with your gears'}
      value={isOn}
      onChange={sensors.switchErg}
    />
  );
}

export function SensorCard({ sensor, sensors, hasFtp }: SensorProps & { hasFtp: boolean }): ReactNode {
  const { status, device, found, problem } = useStore(sensor.state);
  const { name, icon, waking } = SENSOR_WORDS[sensor.kind];
  const isOneColumn = useIsOneColumn();
  const isWaiting = status === 'connecting' || (status === 'searching' && found.length === 0);
  const advice = problem ? adviceFor(problem, sensor.kind) : isWaiting && `${waking} It can join mid-ride.`;
  return (
    <Card className="flex-row gap-3 py-1">
      {!isOneColumn && (
        <View className="pt-5">
          <Icon name={icon} size={22} />
        </View>
      )}
      <View className="flex-1">
        <View className={`min-h-[72px] gap-2 py-2 ${isOneColumn ? '' : 'flex-row items-center'}`}>
          <View className={`gap-0.5 ${isOneColumn ? '' : 'flex-1'}`}>
            <Text variant="rowTitle">{name}</Text>
            <StatusMark {...STATUSES[status]} />
          </View>
          {status === 'connected' && <LiveReading sensor={sensor} sensors={sensors} />}
          {!device && (
            <Button
              variant="quiet"
              className="min-w-20"
              label="Pair"
              spokenLabel={`Pair a ${name.toLowerCase()}`}
              busy={status === 'searching'}
              onPress={() => sensors.pair(sensor)}
            />
          )}
        </View>
        {advice && (
          <Text
            role={problem ? 'alert' : undefined}
            variant="caption"
            tone={problem ? 'soft' : 'muted'}
            className="pb-3"
          >
            {advice}
          </Text>
        )}
        {problem === 'denied' && Platform.OS !== 'web' && (
          <Button
            variant="quiet"
            className="mb-3"
            label="Open Settings"
            onPress={() => void Linking.openSettings()}
          />
        )}
        {found.map((each) => (
          <View key={each.id} className="border-t border-line">
            <ListRow title={each.name} onPress={() => sensor.choose(each)} />
          </View>
        ))}
        {device && (
          <View className="flex-row items-center gap-2 border-t border-line">
            <Text variant="caption" className="flex-1">
              {device.name}
            </Text>
            <Button
              variant="plain"
              label="Forget"
              spokenLabel={`Forget ${device.name}`}
              onPress={sensor.forget}
            />
          </View>
        )}
        {device && sensor.kind === 'trainer' && (
          <View className="border-t border-line">
            <ErgSwitch sensors={sensors} hasFtp={hasFtp} />
          </View>
        )}
      </View>
    </Card>
  );
}
