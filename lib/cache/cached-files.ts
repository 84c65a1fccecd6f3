import { File, Paths } from 'expo-file-system';

/** The document picker's copies, exports, workout files, and the form of an upload that was cut short. */
const RIDERS_OWN = /^DocumentPicker$|\.(zip|fit|zwo|erg|mrc|form)$/;

/** The rest of the folder is left alone, since the app's fonts are there. */
export function deleteCachedFiles(): void {
  for (const entry of Paths.cache.list()) if (RIDERS_OWN.test(entry.name)) entry.delete();
}

/** These are the picker's copies. The rider's own files stay where they are. */
export function deletePickedFiles(picked: { uri: string }[]): void {
  for (const file of picked.map(({ uri }) => new File(uri))) if (file.exists) file.delete();
}
