import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Returns a shared value that runs from 0 to 1 once, from mount. With reduced
 * motion, Reanimated sets it to 1 at once.
 */
export const useProgressAnimation = durationMs => {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: durationMs, easing: Easing.linear }),
    );
  }, [progress, durationMs]);
  return progress;
};
