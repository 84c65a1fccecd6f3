import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

interface SpinnerProps {
  /** Leave it out where the words beside the spinner say what is happening. */
  label?: string;
  tone?: ColorToken;
  large?: boolean;
}

export function Spinner({ label, tone = 'ink', large }: SpinnerProps): ReactNode {
  const color = useColors()[tone];
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={color}
      size={large ? 'large' : 'small'}
    />
  );
}
