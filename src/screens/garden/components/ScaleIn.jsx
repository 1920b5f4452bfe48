import Animated from 'react-native-reanimated';
import { useScaleInStyle } from '../hooks/useScaleInStyle';

const ScaleIn = ({ delayMs, children }) => (
  <Animated.View style={useScaleInStyle(0, delayMs)}>{children}</Animated.View>
);

export default ScaleIn;
