import { useEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const SPRING = { mass: 1, stiffness: 170, damping: 9 };
const QUICK = { duration: 80 };
const SWAY_DEGREES = 2;
const DROOP_DEGREES = 6;

/** Animates a plant toward `scale` and its droop, and in answer to touches. */
export const usePlantMotion = ({ scale, isDrooping, idleOffset }) => {
  const tiltDegrees = isDrooping ? DROOP_DEGREES : 0;
  const growth = useSharedValue(scale);
  const tilt = useSharedValue(0);
  const stretch = useSharedValue(1);
  const pressScale = useSharedValue(1);

  useEffect(() => {
    growth.set(withSpring(scale, SPRING));
    tilt.set(withSpring(tiltDegrees, SPRING));
  }, [growth, scale, tilt, tiltDegrees]);

  const foliageStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${tilt.get() + idleOffset.get() * SWAY_DEGREES}deg` },
      { scale: growth.get() },
      { scaleY: stretch.get() },
    ],
  }));
  const pressStyle = useAnimatedStyle(() => ({
    transform: [{ scale: pressScale.get() }],
  }));

  return {
    foliageStyle,
    pressStyle,
    startPress: () => pressScale.set(withTiming(0.94, QUICK)),
    endPress: () => pressScale.set(withSpring(1, SPRING)),
    bounceFrom: startScale =>
      stretch.set(
        withSequence(withTiming(startScale, QUICK), withSpring(1, SPRING)),
      ),
  };
};
