import { memo } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sharedStyles } from '../../../constants/styles';
import { useProgressAnimation } from '../hooks/useProgressAnimation';
import BurstParticle from './BurstParticle';

/** Bursts once from the upper middle of its parent, and ends invisible. */
const ConfettiBurst = ({ radius, particleCount = 18, durationMs = 1200 }) => {
  const progress = useProgressAnimation(durationMs);
  if (useReducedMotion()) {
    return null;
  }
  return (
    <View
      testID="confetti"
      className="absolute left-1/2 top-1/3"
      style={sharedStyles.untouchable}
    >
      {Array.from({ length: particleCount }, (_, index) => (
        <BurstParticle
          key={index}
          index={index}
          distance={radius * Math.sqrt((index + 2) / particleCount)}
          fallDistance={radius * 0.7}
          progress={progress}
        />
      ))}
    </View>
  );
};

export default memo(ConfettiBurst);
