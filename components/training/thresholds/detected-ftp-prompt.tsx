import type { ReactNode } from 'react';

import type { DetectedFtp } from '@/contract/fitness';
import { useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate } from '@/lib/format/dates';
import { showFailure, showToast } from '@/lib/toast';

import { CoachQuestion } from '../coach-question';

export function DetectedFtpPrompt({ detected: { watts, date } }: { detected: DetectedFtp }): ReactNode {
  const { ftpW } = useProfile();
  const answering = useApiMutation('answerDetectedFtp');
  const gain = ftpW && watts > ftpW ? `, ${watts - ftpW} W above your current one` : '';

  function answer(accept: boolean): void {
    const outcome = accept ? `Your FTP is now ${watts} W.` : "We'll ask again only if you ride harder.";
    answering.mutate(
      { body: { watts, accept } },
      { onSuccess: () => showToast(outcome), onError: showFailure },
    );
  }

  return (
    <CoachQuestion
      icon="flash"
      title={`New FTP detected: ${watts} W`}
      message={`Your best 20 minutes on ${formatDate(date, 'short')} point to this FTP${gain}. Accept it and your targets follow.`}
      yes={`Use ${watts} W`}
      no={ftpW ? `Keep ${ftpW} W` : 'Not now'}
      sending={answering.isPending ? answering.variables.body.accept : null}
      onAnswer={answer}
    />
  );
}
