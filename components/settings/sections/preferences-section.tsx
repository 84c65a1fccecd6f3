import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { ReminderSetting } from '@/components/training/reminder-setting';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { PushState } from '@/hooks/use-push';
import { useIsOneColumn } from '@/hooks/use-room-for-text';

import type { Preferences } from '../use-settings';
import { SettingsGroup } from './settings-group';

interface PreferencesSectionProps {
  preferences: Preferences;
  pushState: PushState;
  onChange: (change: Partial<Preferences>) => void;
}

export function PreferencesSection({ preferences, pushState, onChange }: PreferencesSectionProps): ReactNode {
  return (
    <SettingsGroup title="Preferences">
      {pushState !== 'off' && (
        <SwitchRow
          icon="notifications-outline"
          title="Notifications"
          subtitle={
            pushState === 'unsupported' ? 'Records and reminders, in the phone app' : 'Records and reminders'
          }
          value={preferences.notificationsOn}
          onChange={(notificationsOn) => onChange({ notificationsOn })}
        />
      )}
      {preferences.notificationsOn && pushState === 'failed' && (
        <ListRow
          icon="notifications-off-outline"
          tone="caution"
          title="Not working on this device"
          subtitle="It couldn't register for them, and tries again each time you open the app."
        />
      )}
      {preferences.notificationsOn && pushState === 'blocked' && (
        <ListRow
          icon="notifications-off-outline"
          tone="caution"
          title="Blocked on this device"
          subtitle="Allow them in its settings. Records still show in the app."
          onPress={Platform.OS === 'web' ? undefined : openSettings}
        />
      )}
      {preferences.notificationsOn && pushState === 'allowed' && <ReminderSetting />}
      <View className="flex-row flex-wrap items-center justify-end gap-3 py-2.5">
        {!useIsOneColumn() && <Icon name="swap-horizontal" size={22} />}
        <Text variant="rowTitle" className="grow">
          Units
        </Text>
        <View className="min-w-[152px]">
          <SegmentedControl
            label="Units"
            options={{ metric: 'Metric', imperial: 'Imperial' }}
            value={preferences.units}
            onChange={(units) => onChange({ units })}
          />
        </View>
      </View>
    </SettingsGroup>
  );
}
