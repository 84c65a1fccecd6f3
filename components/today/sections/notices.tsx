import type { ReactNode } from 'react';

import { Celebrations } from '@/components/training/celebrations/celebrations';
import { openConnect, openPaywall } from '@/components/training/links';
import { DetectedFtpPrompt } from '@/components/training/thresholds/detected-ftp-prompt';
import { Notice } from '@/components/ui/notice';
import type { Today } from '@/contract/today';
import { formatCount } from '@/lib/format/numbers';
import { SOURCE_NAMES } from '@/lib/format/sources';

import { OfferNotice } from '../offer-notice';

const TRIAL_WARNING_DAYS = 3;

/** What wants the rider's attention or answer, the most pressing first. */
export function Notices({ today }: { today: Today }): ReactNode {
  const { reconnect, subscription, detectedFtp, offers, celebrations } = today;
  return (
    <>
      {reconnect.length > 0 && (
        <Notice
          icon="unlink-outline"
          tone="caution"
          title={`Rides aren't arriving from ${reconnect.map((provider) => SOURCE_NAMES[provider]).join(' or ')}`}
          message="The link has expired or was revoked."
          actions={[{ label: 'Reconnect', onPress: openConnect }]}
        />
      )}
      {subscription.state === 'trial' && subscription.daysLeft <= TRIAL_WARNING_DAYS && (
        <Notice
          icon="hourglass-outline"
          title={`${formatCount(subscription.daysLeft, 'day')} left of your trial`}
          message="Subscribe to keep your plan going. Your rides stay safe either way."
          actions={[{ label: 'See the subscription', onPress: openPaywall }]}
        />
      )}
      {detectedFtp && <DetectedFtpPrompt detected={detectedFtp} />}
      {offers.map((offer) => (
        <OfferNotice key={offer.kind} {...offer} />
      ))}
      <Celebrations celebrations={celebrations} />
    </>
  );
}
