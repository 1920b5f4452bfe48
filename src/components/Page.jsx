import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/AppearanceProvider';
import { useServices } from '../context/ServicesContext';

/** A full-screen gradient whose content stays inside the safe area. */
const Page = ({ gradientTokens = ['page', 'pageEnd'], children }) => {
  const { Gradient } = useServices();
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1">
      <Gradient
        colors={gradientTokens.map(token => colors[token])}
        style={StyleSheet.absoluteFill}
      />
      <View
        className="flex-1"
        style={{
          paddingTop: insets.top,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        }}
      >
        {children}
      </View>
    </View>
  );
};

export default Page;
