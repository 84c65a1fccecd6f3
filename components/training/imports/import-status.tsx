import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useRideImports } from '@/hooks/use-ride-import';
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

function UploadStatus(): ReactNode {
  const upload = useUploadState();
  const { send, abandon } = useRideUpload();
  if (!upload) return null;
  const { files, share, error } = upload;
  return error ? (
    <Failure title="The upload didn't finish" error={error} onRetry={() => send(files)} onDismiss={abandon} />
  ) : (
    <Card outlined>
      <ImportProgress
        title={`Uploading ${formatCount(files.length, 'file')}`}
        share={share}
        note="Keep the app open until this finishes."
      />
    </Card>
  );
}

/** File imports, from their upload to their result. Draws nothing when there is none. */
export function ImportStatus(): ReactNode {
  const { files, finishedCount, isReading, progress, error, retry, dismiss } = useRideImports();
  return (
    <>
      <UploadStatus />
      {isReading && (
        <Card outlined>
          <ImportProgress
            title="Reading your rides"
            share={progress}
            note="This carries on if you leave or close the app."
          />
        </Card>
      )}
      {error && (
        <Failure
          title="We couldn't check on your import"
          error={error}
          onRetry={retry}
          onDismiss={() => dismiss('failed')}
        />
      )}
      {finishedCount > 0 && (
        <ImportResult files={files} uploads={finishedCount} onDismiss={() => dismiss('finished')} />
      )}
    </>
  );
}
