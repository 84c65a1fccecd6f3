import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** A card of rows with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-card border border-line bg-card px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={`border-line ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
    </View>
  );
}
