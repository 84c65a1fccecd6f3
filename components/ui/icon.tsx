import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorToken;
}

/** Decorative: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'ink' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
});

/** Ends a row or a card that opens something. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} tone="muted" />;
}
