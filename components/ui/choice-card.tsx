import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChoiceCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  chosen: boolean;
  onPress: () => void;
  children?: ReactNode;
}

/** One of several, inside a view with the role "radiogroup". */
export function ChoiceCard({ title, subtitle, icon, chosen, onPress, children }: ChoiceCardProps): ReactNode {
  // The padding gives back what the thicker border takes, so that choosing moves nothing.
  const frame = chosen
    ? 'border-2 border-ink bg-page px-[15px] py-[13px]'
    : 'border border-line bg-card px-4 py-3.5';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
      className={`gap-2 rounded-card ${frame}`}
    >
      <View className="flex-row items-center gap-3">
        {icon && <IconDisc name={icon} tone={chosen ? 'accent' : 'ink'} />}
        <View className="flex-1">
          <Text variant="rowTitle">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={chosen ? 'ink' : 'edge'}
        />
      </View>
      {children}
    </Touchable>
  );
}
