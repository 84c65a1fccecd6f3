import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './icon';
import { ListRow } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The picture of a switch. The platform's own is too small to tap in a browser. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  return (
    <View
      className={`h-7 w-11 justify-center rounded-full border-2 ${isOn ? 'items-end border-ink bg-ink px-0.5' : 'border-edge bg-well px-1'}`}
    >
      <View className={`rounded-full ${isOn ? 'h-5 w-5 bg-onInk' : 'h-4 w-4 bg-edge'}`} />
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <ListRow {...row} trailing={<SwitchTrack isOn={value} />} />
    </Touchable>
  );
}
