import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** On the page's own ground, as the coach's cards are. */
  outlined?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  className?: string;
}

export function Card({ children, outlined, onPress, className = '' }: CardProps): ReactNode {
  const classes = `rounded-card border border-line p-4 ${outlined ? 'bg-page' : 'bg-card'} ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} className={classes}>
      {children}
    </Touchable>
  );
}
