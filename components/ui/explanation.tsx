import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from './icon';
import { type DiscTone, IconDisc } from './icon-disc';
import { Text } from './text';

/** In points. Sideways, or with very large text, the disc would push a dialog's buttons out of sight. */
const LEAST_HEIGHT_FOR_DISC = 480;

export interface ExplanationProps {
  icon: IconName;
  tone?: DiscTone;
  title: string;
  message?: string;
}

/** The centred disc, title and message that empty states and dialogs begin with. */
export function Explanation({ icon, tone = 'accent', title, message }: ExplanationProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale >= LEAST_HEIGHT_FOR_DISC;
  return (
    <View className="w-full max-w-sm items-center gap-2">
      {hasRoom && <IconDisc large name={icon} tone={tone} />}
      <Text role="heading" aria-level={2} variant="stat" className="mt-2 w-full text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" className="w-full text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}
