import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type StatusLook, StatusMark } from '@/components/ui/status-mark';
import { Touchable } from '@/components/ui/touchable';

const FRAMES = {
  plain: 'border p-px border-line bg-card',
  good: 'border p-px border-good/25 bg-good/[0.06]',
  bad: 'border p-px border-bad/25 bg-bad/[0.06]',
  event: 'border p-px border-accent bg-page',
  pending: 'border p-px border-dashed border-caution bg-card',
  due: 'border-2 border-ink bg-page',
};

export type Frame = keyof typeof FRAMES;

interface EntryCardProps {
  frame: Frame;
  /** The title, and whatever stands beside it. */
  heading: ReactNode;
  facts: ReactNode;
  status: StatusLook;
  onPress?: () => void;
  /** Lines at the foot, which may hold buttons of their own. */
  children?: ReactNode;
}

/** A workout, ride or event in the week's list. */
export function EntryCard({ frame, heading, facts, status, onPress, children }: EntryCardProps): ReactNode {
  const Body = onPress ? Touchable : View;
  return (
    <View className={`rounded-row ${FRAMES[frame]}`}>
      <Body accessible className="gap-0.5 px-3 py-2" onPress={onPress}>
        <View className="flex-row items-center gap-2">{heading}</View>
        <View className="flex-row flex-wrap items-end justify-between gap-x-2">
          <View className="shrink">{facts}</View>
          <StatusMark {...status} />
        </View>
      </Body>
      <View className="px-3">{children}</View>
    </View>
  );
}
