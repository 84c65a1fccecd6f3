/** Reanimated asks the browser the same, and is too large for the web bundle. */
export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}
