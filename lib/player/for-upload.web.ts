import type { PickedFile } from '@/lib/backend/picked-file';

import type { RideFile } from './ride-file';

export function forUpload({ name, bytes }: RideFile): PickedFile {
  return { name, uri: '', file: new File([bytes], name) };
}
