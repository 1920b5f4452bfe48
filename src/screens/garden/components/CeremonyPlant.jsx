import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Blossoms from '../../../../assets/scene/blossoms.svg';
import Rays from '../../../../assets/scene/rays.svg';
import Badge from '../../../components/Badge';
import Emoji from '../../../components/Emoji';
import Plant, { PLANT_HEIGHT_RATIO } from '../../../components/Plant';
import { useAppearance } from '../../../context/AppearanceProvider';
import { getGrowthStage, GRADUATION_DAY } from '../../../domain/growth';
import { useIdleMotion } from '../../../hooks/useIdleMotion';
import { useScaleInStyle } from '../hooks/useScaleInStyle';
import ScaleIn from './ScaleIn';

const GROWTH_DELAY_MS = 250;
const BLOSSOM_DELAY_MS = 700;
const BADGE_DELAY_MS = 1100;

/** The plant grows into its new stage, a graduate blooms, and the badge appears. */
const CeremonyPlant = ({ species, icon, day, width, rayTone }) => {
  const { colors } = useAppearance();
  const idleOffset = useIdleMotion();
  const foliageStyle = useScaleInStyle(0.6, GROWTH_DELAY_MS);
  const rayStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${idleOffset.get() * 12}deg` }],
  }));

  return (
    <View className="items-center justify-center">
      <View className="absolute opacity-20">
        <Animated.View style={rayStyle}>
          <Rays
            width={width * 1.45}
            height={width * 1.45}
            color={colors[rayTone]}
          />
        </Animated.View>
      </View>
      <Plant
        species={species}
        stage={getGrowthStage(day)}
        state="done"
        width={width}
        foliageStyle={foliageStyle}
      />
      {day === GRADUATION_DAY && (
        <View className="absolute">
          <ScaleIn delayMs={BLOSSOM_DELAY_MS}>
            <Blossoms width={width} height={width * PLANT_HEIGHT_RATIO} />
          </ScaleIn>
        </View>
      )}
      <View className="absolute -left-2 bottom-2 h-14 w-14 items-center justify-center rounded-full bg-card">
        <Emoji icon={icon} size={30} />
      </View>
      <View className="absolute -right-4 bottom-0">
        <ScaleIn delayMs={BADGE_DELAY_MS}>
          <Badge day={day} width={width * 0.4} />
        </ScaleIn>
      </View>
    </View>
  );
};

export default CeremonyPlant;
