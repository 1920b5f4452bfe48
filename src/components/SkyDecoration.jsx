import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Cloud from '../../assets/scene/cloud.svg';
import Moon from '../../assets/scene/moon.svg';
import Stars from '../../assets/scene/stars.svg';
import Sun from '../../assets/scene/sun.svg';
import { useAppearance } from '../context/AppearanceProvider';
import { useIdleMotion } from '../hooks/useIdleMotion';

const CLOUD_DRIFT = 8;

/** Fills its parent with the sun and a cloud, or the moon and stars. */
const SkyDecoration = () => {
  const { isDark } = useAppearance();
  const idleOffset = useIdleMotion();
  const cloudStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: idleOffset.get() * CLOUD_DRIFT }],
  }));
  const SunOrMoon = isDark ? Moon : Sun;

  return (
    <View aria-hidden className="absolute inset-0">
      {isDark && (
        // The top left stays clear for the Garden's title.
        <View className="absolute inset-0 items-end opacity-80">
          <Stars width="40%" height={88} preserveAspectRatio="xMaxYMin slice" />
          <Stars
            width="100%"
            height={120}
            preserveAspectRatio="xMidYMax slice"
          />
        </View>
      )}
      <View className="absolute right-3 top-1">
        <SunOrMoon width={104} height={104} />
      </View>
      <View
        className={`absolute right-0 top-[72px] ${isDark ? 'opacity-20' : ''}`}
      >
        <Animated.View style={cloudStyle}>
          <Cloud width={78} height={36} />
        </Animated.View>
      </View>
    </View>
  );
};

export default memo(SkyDecoration);
