import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Plant, { PLANT_HEIGHT_RATIO } from '../../../components/Plant';
import { useEntryActions } from '../hooks/useEntryActions';
import { usePlantMotion } from '../hooks/usePlantMotion';
import {
  getAccessibilityLabel,
  getFoliageScale,
  getPlantState,
} from '../plantPresentation';
import BulkAddButton from './BulkAddButton';
import ConfettiBurst from './ConfettiBurst';
import IconRing from './IconRing';
import PlantLabel from './PlantLabel';
import WateringEffect from './WateringEffect';

const MAX_PLANT_WIDTH = 176;
// Leaves room for the icon that overhangs the pot.
const PLANT_MARGIN = 38;
const MIN_BULK_ADD_TARGET = 10;

/** Takes a habit of `getHabitsForDate` as primitive props, so that `memo` holds. */
const HabitTile = ({ width, idleOffset, ...habit }) => {
  const { t } = useTranslation();
  const motion = usePlantMotion({
    scale: getFoliageScale(habit),
    isDrooping: habit.isDrooping,
    idleOffset,
  });
  const { effects, handlePress, addCount, removeOne } = useEntryActions(
    habit,
    motion.bounceFrom,
  );
  const plantWidth = Math.min(MAX_PLANT_WIDTH, width - PLANT_MARGIN);
  const isCounting = habit.kind === 'count' && habit.isScheduled;

  // A yes/no habit has no long-press, so that a slow tap completes it too.
  const counterProps = isCounting && {
    onLongPress: removeOne,
    accessibilityActions: [
      { name: 'addOne', label: t('common.add', { amount: 1 }) },
      { name: 'removeOne', label: t('common.subtract', { amount: 1 }) },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      nativeEvent.actionName === 'addOne' ? addCount(1) : removeOne(),
  };

  return (
    <View style={{ width }}>
      <Pressable
        testID="habit-tile"
        role="button"
        aria-label={getAccessibilityLabel(t, habit)}
        aria-disabled={!habit.isScheduled}
        onPressIn={motion.startPress}
        onPressOut={motion.endPress}
        onPress={handlePress}
        {...counterProps}
      >
        <Animated.View style={motion.pressStyle}>
          {/* Without a width, Yoga resolves the offsets below against the tile. */}
          <View className="self-center" style={{ width: plantWidth }}>
            <Plant
              species={habit.species}
              stage={habit.stage}
              state={getPlantState(habit)}
              width={plantWidth}
              foliageStyle={motion.foliageStyle}
            />
            <View className="absolute bottom-2 left-[68%]">
              <IconRing {...habit} />
            </View>
            {effects.wateringKey > 0 && (
              <WateringEffect key={effects.wateringKey} />
            )}
          </View>
          <PlantLabel {...habit} />
        </Animated.View>
      </Pressable>
      {isCounting && habit.target >= MIN_BULK_ADD_TARGET && (
        <View
          className="absolute -ml-12 -mt-[60px]"
          style={{
            top: plantWidth * PLANT_HEIGHT_RATIO,
            left: width / 2 - plantWidth * 0.2,
          }}
        >
          <BulkAddButton title={habit.title} onAdd={addCount} />
        </View>
      )}
      {effects.confettiKey > 0 && (
        <ConfettiBurst key={effects.confettiKey} radius={plantWidth * 0.65} />
      )}
    </View>
  );
};

export default memo(HabitTile);
