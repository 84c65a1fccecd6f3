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

function ReconnectNotice({ providers }: { providers: Today['reconnect'] }): ReactNode {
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

function TrialNotice({ daysLeft }: { daysLeft: number }): ReactNode {
  return (
    <Notice
      icon="hourglass-outline"
      title={`${formatCount(daysLeft, 'day')} left of your trial`}
      message="Subscribe to keep your plan going. Your rides stay safe either way."
      actions={[{ label: 'See the subscription', onPress: openPaywall }]}
    />
  );
}

/** Only the most pressing notice goes above the day's workout, which would otherwise sink out of sight. */
export function Notices({ today, children }: { today: Today; children: ReactNode }): ReactNode {
  const { reconnect, subscription, detectedFtp, offers, celebrations } = today;
  const isTrialEnding = subscription.state === 'trial' && subscription.daysLeft <= TRIAL_WARNING_DAYS;
  const [mostPressing, ...rest] = [
    reconnect.length > 0 && <ReconnectNotice key="reconnect" providers={reconnect} />,
    detectedFtp && <DetectedFtpPrompt key="ftp" detected={detectedFtp} />,
    ...offers.map((offer) => <OfferNotice key={offer.kind} {...offer} />),
    isTrialEnding && <TrialNotice key="trial" daysLeft={subscription.daysLeft} />,
  ].filter(Boolean);

  return (
    <>
      {mostPressing}
      <Celebrations celebrations={celebrations} />
      {children}
      {rest}
    </>
  );
}
