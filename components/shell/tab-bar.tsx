import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

const TABS = [
  { route: 'index', label: 'Today', icon: 'sunny' },
  { route: 'plan', label: 'Plan', icon: 'calendar-clear' },
  { route: 'rides', label: 'Rides', icon: 'bicycle' },
  { route: 'progress', label: 'Progress', icon: 'stats-chart' },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isActive: boolean;
}

const Tab = memo(function Tab({ tab: { route, label, icon }, isActive, navigation }: TabProps): ReactNode {
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={() => navigation.navigate(route)}
      className="flex-1 items-center gap-0.5 py-2"
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} tone={isActive ? 'accent' : 'muted'} />
      <Text variant="axis" weight={isActive ? 'bold' : 'semibold'} tone={isActive ? 'ink' : 'muted'}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { name } = state.routes[state.index];
  return (
    <View role="navigation" className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {TABS.map((tab) => (
          <Tab key={tab.route} tab={tab} isActive={tab.route === name} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
