import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '@/constants/colors';

/** The theme's colours, for SVG and props. Views take the same tokens as classes. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
