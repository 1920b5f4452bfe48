import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Grass from '../../../../assets/scene/grass.svg';
import Ridge from '../../../../assets/scene/ridge.svg';
import { sharedStyles } from '../../../constants/styles';
import { useAppearance } from '../../../context/AppearanceProvider';
import { useServices } from '../../../context/ServicesContext';
import Flowers from './Flowers';

const GRASS_POSITIONS = [
  { left: '2%', top: 52 },
  { left: '51%', top: 44 },
  { left: '92%', top: 36 },
];

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

/** One slope of the meadow. It fills its parent and fades into the next. */
const Meadow = ({ isMirrored = false, isBlooming }) => {
  const { Gradient } = useServices();
  const { colors } = useAppearance();

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, isMirrored && styles.mirrored]}
    >
      <View className="-mb-px">
        <Ridge width="100%" height={40} color={colors.meadowShade} />
      </View>
      <Gradient
        colors={[colors.meadowShade, colors.meadow]}
        style={sharedStyles.fill}
      />
      {GRASS_POSITIONS.map(position => (
        <View key={position.left} className="absolute" style={position}>
          <Grass width={20} height={20} color={colors.grass} />
        </View>
      ))}
      {isBlooming && <Flowers />}
    </View>
  );
};

export default memo(Meadow);
