import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Palette, PALETTES } from '@/constants/colors';

/** One listener for the whole app. With one for each icon, as `useColorScheme` has, a browser can leave some behind. */
export const useIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

/** The theme's colours, for SVG and props. Views take the same tokens as classes. */
export function useColors(): Palette {
  return useIsDark() ? PALETTES.dark : PALETTES.light;
}
