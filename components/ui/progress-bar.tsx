import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

interface ProgressBarProps {
  /** Spoken, not shown. */
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: ColorToken;
  className?: string;
}

export function ProgressBar({ label, share, tone = 'ink', className = '' }: ProgressBarProps): ReactNode {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1.5 overflow-hidden rounded-bar bg-line ${className}`}
    >
      <View
        className="h-full rounded-bar"
        style={{ width: `${percent}%`, backgroundColor: useColors()[tone] }}
      />
    </View>
  );
}
