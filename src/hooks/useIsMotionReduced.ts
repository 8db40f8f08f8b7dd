import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** The setting can only be read asynchronously, so the store has it ready for a first render. */
const useMotionStore = create(() => false);

export function useIsMotionReduced(): boolean {
  useEffect(() => {
    const setIsReduced = (isReduced: boolean): void => useMotionStore.setState(isReduced);
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => listener.remove();
  }, []);
  return useMotionStore();
}
