import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: at least 44 points each way, and dimmed while pressed. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return (
    <Pressable role="button" className={`min-h-11 min-w-11 active:opacity-60 ${className}`} {...props} />
  );
}
