import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

/** The small square that ties a label to its colour in a chart. */
export function Swatch({ color }: { color: ColorToken }): ReactNode {
  return <View className="h-2 w-2 rounded-sm" style={{ backgroundColor: useColors()[color] }} />;
}
