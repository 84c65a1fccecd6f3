import type { ReactNode } from 'react';

import { openConnect } from '@/components/training/links';
import { Notice } from '@/components/ui/notice';
import type { Today } from '@/contract/today';
import { SOURCE_NAMES } from '@/lib/format/origins';

function namesOf(providers: Today['reconnect']): string[] {
  return providers.map((provider) => SOURCE_NAMES[provider]);
}

/** A ride source whose link is broken, or else one that holds rides which couldn't be fetched. */
export function LinkNotice({ today: { reconnect, missingFrom } }: { today: Today }): ReactNode {
  if (reconnect.length + missingFrom.length === 0) return null;
  const words =
    reconnect.length > 0
      ? {
          title: `Rides aren't arriving from ${namesOf(reconnect).join(' or ')}`,
          message: 'The link has expired or was revoked.',
          actions: [{ label: 'Reconnect', onPress: openConnect }],
        }
      : {
          title: `Rides are missing from ${namesOf(missingFrom).join(' and ')}`,
          actions: [{ label: 'See which', onPress: openConnect }],
        };
  return <Notice icon="unlink-outline" tone="caution" {...words} />;
}
