import type { ReactNode } from 'react';

import { openConnect } from '@/components/training/links';
import { Notice } from '@/components/ui/notice';
import type { Today } from '@/contract/today';
import { SOURCE_NAMES } from '@/lib/format/sources';

export function ReconnectNotice({ providers }: { providers: Today['reconnect'] }): ReactNode {
  return (
    <Notice
      icon="unlink-outline"
      tone="caution"
      title={`Rides aren't arriving from ${providers.map((provider) => SOURCE_NAMES[provider]).join(' or ')}`}
      message="The link has expired or was revoked."
      actions={[{ label: 'Reconnect', onPress: openConnect }]}
    />
  );
}
