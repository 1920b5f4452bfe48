import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { mass: 1, stiffness: 130, damping: 12 };

/** Returns a style that springs from `startScale` to full size after mount. */
export const useScaleInStyle = (startScale, delayMs) => {
  const scale = useSharedValue(startScale);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING)));
  }, [scale, delayMs]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
};
