import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 384;

/** True on a small phone, and on any phone once its text is set large. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
