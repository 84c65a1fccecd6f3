import { LIMITS } from '@/contract/limits';
import { cleanLabel } from '@/domain/ride/label';

const RIDE_EXTENSION = /\.(fit|tcx|gpx)(\.gz)?$/i;
const OTHER_EXTENSION = /\.(jpe?g|png|gif|webp|heic|mp4|mov|csv|json|txt|pdf|html?)(\.gz)?$/i;
/** Folders, and hidden files such as the shadows that macOS zips along with each file. */
const NOT_CONTENT = /(^|\/)(\.[^/]*)?$/;

export function isNamedAsRide(path: string): boolean {
  return RIDE_EXTENSION.test(path);
}

/** False for the photos and account data that fill an export. Anything else is judged by its content. */
export function mayHoldRides(path: string): boolean {
  return !OTHER_EXTENSION.test(path) && !NOT_CONTENT.test(path);
}

/** A long path keeps its end, which tells files apart. */
export function shownName(path: string): string {
  return cleanLabel(path.slice(-LIMITS.nameChars)) ?? 'Unnamed file';
}
