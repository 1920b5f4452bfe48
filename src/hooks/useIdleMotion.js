import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useAppState } from './useAppState';

const TIMING = { duration: 2600, easing: Easing.inOut(Easing.sin) };

/**
 * Returns a shared value that oscillates between -1 and 1. It stops while the
 * caller is off screen, and never starts with reduced motion.
 */
export const useIdleMotion = (isVisible = true) => {
  const offset = useSharedValue(0);
  const isFocused = useIsFocused();
  const appState = useAppState();
  const isMotionReduced = useReducedMotion();
  const isRunning =
    isVisible && isFocused && appState === 'active' && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    offset.set(
      withSequence(
        withTiming(-1, TIMING),
        withRepeat(withTiming(1, TIMING), -1, true),
      ),
    );
    return () => cancelAnimation(offset);
  }, [isRunning, offset]);

  return offset;
};
