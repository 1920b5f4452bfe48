import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Flower from '../../../../assets/scene/flowerPink.svg';
import AppText from '../../../components/AppText';

const styles = StyleSheet.create({ fill: { transformOrigin: 'left' } });

/** A bar that fills toward a flower as today's habits are done. */
const DayProgress = ({ dayStatuses, isBlooming }) => {
  const { t } = useTranslation();
  const done = dayStatuses.filter(status => status === 'done').length;
  const total = dayStatuses.length;
  const fraction = total === 0 ? 0 : done / total;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(fraction) }],
  }));

  if (total === 0) {
    return null;
  }
  // The height is the same in bloom, so that no plant moves under a finger.
  return (
    <View
      accessible
      role="progressbar"
      aria-label={
        isBlooming ? t('garden.bloom') : t('garden.progress', { done, total })
      }
      className="mt-1 h-9 max-w-full flex-row items-center gap-2 rounded-full bg-card px-3"
    >
      {!isBlooming && (
        <View className="w-20 shrink overflow-hidden rounded-full bg-divider">
          <Animated.View style={[styles.fill, fillStyle]}>
            <View className="h-3 bg-accent" />
          </Animated.View>
        </View>
      )}
      <Flower width={20} height={25} />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className={isBlooming ? 'shrink' : 'shrink-0'}
      >
        {isBlooming
          ? t('garden.bloomShort')
          : t('common.fraction', { done, total })}
      </AppText>
    </View>
  );
};

export default DayProgress;
