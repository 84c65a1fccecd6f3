import type { ReactNode } from 'react';

import type { Celebration } from '@/contract/records';
import { useCelebrationMarks } from '@/hooks/use-celebrations';

import { openRide } from '../links';
import { CelebrationBanner } from './celebration-banner';

/** One banner at a time, the newest first. Dismissing it brings on the next. */
export function Celebrations({ celebrations }: { celebrations: Celebration[] }): ReactNode {
  const { marks, mark } = useCelebrationMarks();
  const shown = celebrations.find(({ id }) => marks[id] !== 'dismissed');
  if (!shown) return null;
  return (
    <CelebrationBanner
      key={shown.id}
      celebration={shown}
      onPress={shown.kind === 'records' ? () => openRide(shown.rideId) : undefined}
      onDismiss={() => mark(shown.id, 'dismissed')}
    />
  );
}
