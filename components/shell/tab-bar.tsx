import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="navigation" className="border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row">
        {TABS.map(({ route, label, icon }) => {
          const isActive = state.routes[state.index].name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center gap-0.5 py-2"
            >
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={24}
                tone={isActive ? 'accent' : 'muted'}
              />
              <Text variant="axis" weight={isActive ? 'bold' : 'semibold'} tone={isActive ? 'ink' : 'muted'}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
