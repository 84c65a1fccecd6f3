import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 384;
const TABLE_WIDTH = 320;
const TWO_COLUMN_WIDTH = 240;

/** The window's width as text sees it: larger text leaves less. */
function useWidthForText(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a small phone, and on any phone once its text is set large. */
export function useIsNarrow(): boolean {
  return useWidthForText() < ROOMY_WIDTH;
}

/** True once text is so large that a table's row needs a line of its own for its name. */
export function useIsCramped(): boolean {
  return useWidthForText() < TABLE_WIDTH;
}

/** True once text is so large that it needs the whole width: pairs stack, and ornaments beside words go. */
export function useIsOneColumn(): boolean {
  return useWidthForText() < TWO_COLUMN_WIDTH;
}

/** A width in points that is meant for words, enlarged as they are. */
export function useTextWidth(points: number): number {
  return points * useWindowDimensions().fontScale;
}
