import type { ReactNode } from 'react';

import type { Action } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { DetectedFtp } from '@/contract/fitness';
import { useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { formatDate } from '@/lib/format/dates';
import { showFailure, showToast } from '@/lib/toast';

export function DetectedFtpPrompt({ detected: { watts, date } }: { detected: DetectedFtp }): ReactNode {
  const { ftpW } = useProfile();
  const answering = useApiMutation('answerDetectedFtp');
  const gain = ftpW && watts > ftpW ? `, ${watts - ftpW} W above your current one` : '';

  function answer(label: string, accept: boolean): Action {
    const outcome = accept ? `Your FTP is now ${watts} W.` : "We'll ask again only if you ride harder.";
    return {
      label,
      busy: answering.isPending && answering.variables.body.accept === accept,
      onPress: () =>
        answering.mutate(
          { body: { watts, accept } },
          { onSuccess: () => showToast(outcome), onError: showFailure },
        ),
    };
  }

  return (
    <Notice
      icon="flash"
      tone="accent"
      title={`New FTP detected: ${watts} W`}
      message={`Your best 20 minutes on ${formatDate(date, 'short')} point to this FTP${gain}. Accept it and your targets follow.`}
      actions={[answer(`Use ${watts} W`, true), answer(ftpW ? `Keep ${ftpW} W` : 'Not now', false)]}
    />
  );
}
