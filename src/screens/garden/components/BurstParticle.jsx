import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { CONFETTI_COLORS } from '../../../constants/colors';

// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const styles = StyleSheet.create({
  strip: { position: 'absolute', width: 7, height: 13, borderRadius: 2 },
  dot: { position: 'absolute', width: 9, height: 9, borderRadius: 5 },
});

const BurstParticle = ({ index, distance, fallDistance, progress }) => {
  const endX = Math.cos(index * GOLDEN_ANGLE) * distance;
  const endY = Math.sin(index * GOLDEN_ANGLE) * distance;

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const spread = 1 - (1 - time) ** 4;
    return {
      opacity: interpolate(time, [0, 0.7, 1], [1, 1, 0]),
      transform: [
        { translateX: endX * spread },
        { translateY: endY * spread + fallDistance * time ** 2 },
        { rotate: `${time * endX * 8}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        index % 4 === 0 ? styles.dot : styles.strip,
        { backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length] },
        motionStyle,
      ]}
    />
  );
};

export default BurstParticle;
