import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MARGIN = 16;

/** A centred card on a dimmed screen. `children` scroll above `footer`. */
const DialogCard = ({ footer, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center justify-center bg-black/60 px-4"
      style={{
        paddingTop: insets.top + MARGIN,
        paddingBottom: insets.bottom + MARGIN,
      }}
    >
      <View className="w-full max-w-sm shrink overflow-hidden rounded-3xl bg-card">
        <ScrollView bounces={false} contentContainerClassName="gap-3 p-4">
          {children}
        </ScrollView>
        {footer && <View className="gap-1 px-4 pb-4 pt-1">{footer}</View>}
      </View>
    </View>
  );
};

export default DialogCard;
