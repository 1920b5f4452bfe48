import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Meadow from './Meadow';

const MIN_HEIGHT = 96;

/** Fills the screen below the last row, and keeps that row above the home bar. */
const MeadowFooter = ({ isBlooming }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="mt-2 grow overflow-hidden"
      style={{ minHeight: MIN_HEIGHT + insets.bottom }}
    >
      <Meadow isMirrored isBlooming={isBlooming} />
    </View>
  );
};

export default MeadowFooter;
