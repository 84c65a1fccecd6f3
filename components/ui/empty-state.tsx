import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Action, Button } from './button';
import { Explanation, type ExplanationProps } from './explanation';

interface EmptyStateProps extends ExplanationProps {
  action?: Action;
  /** Goes under the action. */
  children?: ReactNode;
}

export function EmptyState({ action, children, ...explanation }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Explanation {...explanation} />
      {action && <Button className="mt-4 min-w-48" {...action} />}
      {children}
    </View>
  );
}
