import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import FaceAsleep from '../../assets/pots/faceAsleep.svg';
import FaceAwake from '../../assets/pots/faceAwake.svg';
import FaceHappy from '../../assets/pots/faceHappy.svg';
import FaceThirsty from '../../assets/pots/faceThirsty.svg';
import PotBack from '../../assets/pots/potBack.svg';
import PotFront from '../../assets/pots/potFront.svg';
import SleepMarks from '../../assets/pots/sleepMarks.svg';
import Sparkles from '../../assets/pots/sparkles.svg';
import ThirstBubble from '../../assets/pots/thirstBubble.svg';
import { PLANT_IMAGES } from '../constants/plantImages';
import { sharedStyles } from '../constants/styles';

// All layers share a 160 by 200 view box, with the soil at (80, 146).
export const PLANT_HEIGHT_RATIO = 200 / 160;

const STATE_LAYERS = {
  pending: { Face: FaceAwake },
  done: { Face: FaceHappy, Mark: Sparkles },
  drooping: { Face: FaceThirsty, Mark: ThirstBubble },
  resting: { Face: FaceAsleep, Mark: SleepMarks },
};

const styles = StyleSheet.create({
  foliage: { transformOrigin: '50% 73%' },
  faded: { opacity: 0.55 },
});

/**
 * A potted plant. `state` is 'pending', 'done', 'drooping' or 'resting'.
 * `foliageStyle` is an animated style for the part above the soil.
 */
const Plant = ({ species, stage, state = 'pending', width, foliageStyle }) => {
  const { Face, Mark } = STATE_LAYERS[state];
  const Foliage =
    PLANT_IMAGES[species][state === 'drooping' ? `${stage}Drooping` : stage];
  const size = { width, height: width * PLANT_HEIGHT_RATIO };
  const layerProps = { ...size, style: StyleSheet.absoluteFill };
  const isFaded = state === 'resting';

  return (
    <View
      testID={`plant-${stage}-${state}`}
      style={[size, sharedStyles.untouchable]}
    >
      <View
        needsOffscreenAlphaCompositing={isFaded}
        style={[size, isFaded && styles.faded]}
      >
        <PotBack {...layerProps} />
        <Animated.View style={[size, styles.foliage, foliageStyle]}>
          <Foliage {...size} />
        </Animated.View>
        <PotFront {...layerProps} />
        <Face {...layerProps} />
      </View>
      {Mark && <Mark {...layerProps} />}
    </View>
  );
};

export default memo(Plant);
