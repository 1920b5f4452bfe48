import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Cloud from '../../../../assets/scene/cloud.svg';
import Horizon from '../../../components/Horizon';
import Plant from '../../../components/Plant';
import SkyDecoration from '../../../components/SkyDecoration';
import { useAppearance } from '../../../context/AppearanceProvider';
import { useServices } from '../../../context/ServicesContext';

const WelcomeScene = () => {
  const { Gradient } = useServices();
  const { colors, isDark } = useAppearance();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const treeWidth = Math.min(frame.width * 0.58, frame.height * 0.28);
  const sideWidth = treeWidth * 0.7;

  return (
    <View aria-hidden className="min-h-72 grow justify-end overflow-hidden">
      <Gradient
        colors={[colors.sky, colors.skyEnd]}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="absolute inset-x-0 mt-6 h-48"
        style={{ top: insets.top }}
      >
        <SkyDecoration />
        <View className={`absolute left-5 top-4 ${isDark ? 'opacity-20' : ''}`}>
          <Cloud width={120} height={56} />
        </View>
      </View>
      <Horizon />
      <View className="h-28 bg-meadow" />
      <View className="absolute inset-x-0 bottom-12 flex-row items-end justify-center">
        <Plant species="apple" stage="sprout" width={sideWidth} />
        <View style={{ marginHorizontal: -treeWidth / 3 }}>
          <Plant species="cherry" stage="tree" state="done" width={treeWidth} />
        </View>
        <Plant species="pine" stage="sapling" width={sideWidth} />
      </View>
    </View>
  );
};

export default WelcomeScene;
