import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Drop from '../../../../assets/scene/drop.svg';
import WateringCan from '../../../../assets/scene/wateringCan.svg';
import { sharedStyles } from '../../../constants/styles';
import { useProgressAnimation } from '../hooks/useProgressAnimation';

const DURATION_MS = 900;

/** A watering can that tips over the plant once, and ends invisible. */
const WateringEffect = () => {
  const progress = useProgressAnimation(DURATION_MS);

  const canStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [
      {
        rotate: `${interpolate(progress.get(), [0, 0.25, 0.8, 1], [10, 45, 45, 20])}deg`,
      },
    ],
  }));
  const dropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      progress.get(),
      [0, 0.15, 0.25, 0.7, 0.85, 1],
      [0, 0, 1, 1, 0, 0],
    ),
    transform: [{ translateY: 100 * progress.get() ** 2 }],
  }));

  return (
    <View
      className="absolute left-1/2 top-2 -ml-[72px]"
      style={sharedStyles.untouchable}
    >
      <Animated.View style={canStyle}>
        <WateringCan width={60} height={48} />
      </Animated.View>
      <View className="absolute left-12 top-9">
        <Animated.View style={dropStyle}>
          <View className="w-9 flex-row gap-0.5">
            <Drop width={9} height={12} />
            <View className="pt-3">
              <Drop width={9} height={12} />
            </View>
            <Drop width={9} height={12} />
          </View>
        </Animated.View>
      </View>
    </View>
  );
};

export default WateringEffect;
