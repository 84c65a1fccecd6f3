import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so that nothing moves against the rider's wish. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => set(isReduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => set(isReduced));
  return true;
});
