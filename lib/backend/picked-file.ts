import type { WireRequest } from './exchange';

/** As the document picker gives it: a browser has the file itself, a phone its address. */
export interface PickedFile {
  name: string;
  uri: string;
  file?: Blob;
}

/** Gets the share sent, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Sends the files as the parts of one form. */
export type SendFiles = (
  request: WireRequest,
  files: PickedFile[],
  onProgress: OnProgress,
) => Promise<{ status: number; body: string }>;
