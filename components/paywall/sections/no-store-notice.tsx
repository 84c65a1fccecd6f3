import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useServerFeatures } from '@/hooks/use-server-features';
import { contactOperator, operatorName } from '@/lib/operator';

const STILL_OPEN = 'Export and deletion stay open in Settings.';

/** How to carry on where nothing can be bought. */
export function NoStoreNotice(): ReactNode {
  const { hasPurchases, contact } = useServerFeatures();
  if (hasPurchases) {
    return (
      <Notice
        icon="phone-portrait-outline"
        title="Subscribe in the phone app"
        message={`Your subscription then holds here too. ${STILL_OPEN}`}
      />
    );
  }
  return (
    <Notice
      icon="card-outline"
      title="Purchases are unavailable"
      message={`Ask ${operatorName(contact)} to extend your access. ${STILL_OPEN}`}
      actions={contact ? [{ label: 'Get in touch', onPress: () => contactOperator(contact) }] : []}
    />
  );
}
