import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';

interface CoachQuestionProps {
  icon: IconName;
  title: string;
  message: string;
  yes: string;
  no: string;
  /** The answer that is on its way, if any. */
  sending: boolean | null;
  onAnswer: (accept: boolean) => void;
}

/** A change that is made only if the rider agrees. */
export function CoachQuestion({ yes, no, sending, onAnswer, ...notice }: CoachQuestionProps): ReactNode {
  const actions = [true, false].map((accept) => ({
    label: accept ? yes : no,
    busy: sending === accept,
    disabled: sending === !accept,
    onPress: () => onAnswer(accept),
  }));
  return <Notice tone="accent" actions={actions} {...notice} />;
}
