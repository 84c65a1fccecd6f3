import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NextBlockButtons, NextBlockStep, RecoveryStep } from '@/components/training/events/next-block';
import type { HeaderProps } from '@/components/ui/header-parts';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { RowGroup } from '@/components/ui/row-group';
import type { RiderEvent } from '@/contract/events';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import { loadToRecoverFrom, recoveryDays } from '@/domain/events/recovery';
import { useProfile } from '@/hooks/use-account';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useDebrief } from '@/hooks/use-events';
import { useToday } from '@/hooks/use-today';

import { ResultCard } from './sections/result-card';
import { SeasonCard } from './sections/season-card';
import { ThirdsCard } from './sections/thirds-card';

interface DebriefScreenProps extends HeaderProps {
  /** Of the event, or of a focus plan's last day. */
  date: LocalDate;
  event?: RiderEvent;
  children?: ReactNode;
}

/** How it went, and what comes next. */
export function DebriefScreen({ date, event, children, ...header }: DebriefScreenProps): ReactNode {
  const today = useCurrentDate();
  const profile = useProfile();
  const debrief = useDebrief(date);
  const { plan, nextBlock } = useToday().data ?? {};
  const block = plan?.end === date && nextBlock;
  const easyDays = event ? recoveryDays({ ...event, tss: loadToRecoverFrom(event.tss, event.ride) }) : 0;
  const isRecovering = event !== undefined && daysBetween(date, today) <= easyDays;

  return (
    <PushedScreen
      {...header}
      footer={block && <NextBlockButtons block={block} onStarted={() => router.dismissTo('/plan')} />}
    >
      {event && <ResultCard event={event} units={profile.units} />}
      <QueryView query={debrief} skeleton={[190]}>
        {({ pacing, season }) => (
          <>
            {pacing && <ThirdsCard pacing={pacing} />}
            {season && <SeasonCard season={season} end={date} showsFtp={!profile.isByFeel} />}
          </>
        )}
      </QueryView>
      {(isRecovering || block) && (
        <RowGroup>
          {isRecovering && <RecoveryStep eventDate={date} days={easyDays} />}
          {block && <NextBlockStep block={block} />}
        </RowGroup>
      )}
      {children}
    </PushedScreen>
  );
}
