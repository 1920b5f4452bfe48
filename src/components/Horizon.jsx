import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import HillsDay from '../../assets/scene/hillsDay.svg';
import HillsNight from '../../assets/scene/hillsNight.svg';
import { useAppearance } from '../context/AppearanceProvider';

const MIN_HEIGHT = 120;
const ASPECT_RATIO = 10;

/** Hills across the screen. Their lower edge has the `meadow` colour. */
const Horizon = () => {
  const { width } = useSafeAreaFrame();
  const Hills = useAppearance().isDark ? HillsNight : HillsDay;
  return (
    <View aria-hidden className="-mb-px">
      <Hills
        width={width}
        height={Math.max(MIN_HEIGHT, width / ASPECT_RATIO)}
        preserveAspectRatio="xMidYMax slice"
      />
    </View>
  );
};

export default memo(Horizon);
