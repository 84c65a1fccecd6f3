import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useRideImport } from '@/hooks/use-ride-import';
import { useRideUpload, useUploadState } from '@/hooks/use-ride-upload';
import { messageOf } from '@/lib/backend/api-error';
import { formatCount } from '@/lib/format/numbers';

import { ImportProgress } from './import-progress';
import { ImportResult } from './import-result';

interface FailureProps {
  title: string;
  error: unknown;
  onRetry: () => void;
  onDismiss: () => void;
}

function Failure({ title, error, onRetry, onDismiss }: FailureProps): ReactNode {
  const actions = [
    { label: 'Try again', onPress: onRetry },
    { label: 'Dismiss', onPress: onDismiss },
  ];
  return (
    <Notice
      icon="alert-circle-outline"
      tone="bad"
      title={title}
      message={messageOf(error)}
      actions={actions}
    />
  );
}

/** The latest file import, from its upload to its result. Draws nothing when there is none. */
export function ImportStatus(): ReactNode {
  const upload = useUploadState();
  const { send, abandon } = useRideUpload();
  const { query, dismiss } = useRideImport();

  if (upload?.error) {
    return (
      <Failure
        title="The upload didn't finish"
        error={upload.error}
        onRetry={() => send(upload.files)}
        onDismiss={abandon}
      />
    );
  }
  if (upload) {
    return (
      <Card outlined>
        <ImportProgress
          title={`Uploading ${formatCount(upload.files.length, 'file')}`}
          share={upload.share}
          note="Keep the app open until this finishes."
        />
      </Card>
    );
  }
  if (!query) return null;
  if (query.data?.status === 'done') return <ImportResult files={query.data.files} onDismiss={dismiss} />;
  if (query.error) {
    return (
      <Failure
        title="We couldn't check on your import"
        error={query.error}
        onRetry={query.refetch}
        onDismiss={dismiss}
      />
    );
  }
  return (
    <Card outlined>
      <ImportProgress
        title="Reading your rides"
        share={query.data?.progress ?? 0}
        note="This carries on if you leave or close the app."
      />
    </Card>
  );
}
