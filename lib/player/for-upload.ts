import { File, Paths } from 'expo-file-system';

import type { PickedFile } from '@/lib/backend/picked-file';

import type { RideFile } from './ride-file';

/** A phone uploads from its disk. */
export function forUpload({ name, bytes }: RideFile): PickedFile {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return { name, uri: file.uri };
}
