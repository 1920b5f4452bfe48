import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import ButterflyImage from '../../../../assets/scene/butterfly.svg';
import { BUTTERFLY_COLORS } from '../../../constants/colors';
import { sharedStyles } from '../../../constants/styles';

const Butterfly = ({ index, idleOffset }) => {
  const direction = index % 2 === 0 ? 1 : -1;
  const flightStyle = useAnimatedStyle(() => {
    const offset = idleOffset.get() * direction;
    return {
      transform: [
        { translateX: offset * 44 },
        { translateY: Math.sin(offset * 5) * 10 },
        { rotate: `${offset * 20}deg` },
        { scaleX: 0.8 + 0.2 * Math.cos(offset * 24) },
      ],
    };
  });

  return (
    <View
      aria-hidden
      className="absolute left-1/2 top-6 -ml-4"
      style={sharedStyles.untouchable}
    >
      <Animated.View style={flightStyle}>
        <ButterflyImage
          width={35}
          height={28}
          color={BUTTERFLY_COLORS[index % BUTTERFLY_COLORS.length]}
        />
      </Animated.View>
    </View>
  );
};

export default memo(Butterfly);
