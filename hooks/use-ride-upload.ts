import { sumBy } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { create } from 'zustand';

import { LIMITS } from '@/contract/limits';
import type { PickedFile } from '@/lib/backend/picked-file';
import { uploadFiles } from '@/lib/backend/upload';
import { deletePickedFiles } from '@/lib/cache/cached-files';
import { showFailure, showToast } from '@/lib/toast';

import { useAccount } from './use-account';
import { useIsOnline } from './use-is-online';
import { useRideImports } from './use-ride-import';

const TOO_LARGE = `One upload can hold at most ${LIMITS.archiveBytes / 2 ** 30} GB. Add the files in smaller batches.`;

interface Upload {
  files: PickedFile[];
  /** From 0 to 1. */
  share: number;
  error?: unknown;
}

/** By rider, and outside any screen, so that an upload carries on when its screen closes. */
const useUploads = create<Partial<Record<string, Upload>>>(() => ({}));

/** The upload that is under way or has failed. */
export function useUploadState(): Upload | undefined {
  const { id } = useAccount();
  return useUploads((uploads) => uploads[id]);
}

/** True from the first byte sent until the server has read the last file. */
export function useIsAddingFiles(): boolean {
  const upload = useUploadState();
  const { isReading } = useRideImports();
  return upload ? !upload.error : isReading;
}

interface RideUpload {
  pickFiles: () => void;
  send: (files: PickedFile[]) => void;
  abandon: () => void;
}

export function useRideUpload(): RideUpload {
  const riderId = useAccount().id;
  const isOnline = useIsOnline();
  const { follow } = useRideImports();
  const report = (upload?: Upload): void => useUploads.setState({ [riderId]: upload });

  function forget(): void {
    deletePickedFiles(useUploads.getState()[riderId]?.files ?? []);
    report();
  }

  async function send(files: PickedFile[]): Promise<void> {
    report({ files, share: 0 });
    try {
      const { id } = await uploadFiles('importRides', undefined, files, (share) => report({ files, share }));
      follow(id);
      forget();
    } catch (error) {
      report({ files, share: 0, error });
    }
  }

  async function pickFiles(): Promise<void> {
    const upload = useUploads.getState()[riderId];
    if (upload && !upload.error) return showToast('Add more once this upload has finished.');
    if (!isOnline) return showToast('Adding a ride file needs a connection.');
    // Any type: phones know none for FIT or TCX, and would grey those files out.
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    if (!assets?.length) return;
    if (sumBy(assets, ({ size = 0 }) => size) <= LIMITS.archiveBytes) return send(assets);
    deletePickedFiles(assets);
    showToast(TOO_LARGE);
  }

  return { pickFiles: () => void pickFiles().catch(showFailure), send, abandon: forget };
}
