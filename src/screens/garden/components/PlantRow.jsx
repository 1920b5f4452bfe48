import { View } from 'react-native';
import RoutineHeading from '../../../components/RoutineHeading';
import { useIdleMotion } from '../../../hooks/useIdleMotion';
import Butterfly from './Butterfly';
import HabitTile from './HabitTile';
import Meadow from './Meadow';

const HEADING_GAP = 16;

/** Where routines share the row, each heading spans its own plants. */
const PlantRow = ({
  habits,
  headings,
  index,
  tileWidth,
  isBlooming,
  isVisible,
}) => {
  const idleOffset = useIdleMotion(isVisible);

  return (
    <View>
      <View className="flex-row justify-center gap-4 px-4">
        {headings.map(({ routine, columnSpan }) => (
          <View
            key={routine}
            className="mt-3 shrink items-center rounded-full bg-card py-1 pl-3 pr-4"
            style={
              headings.length > 1 && {
                width: columnSpan * tileWidth - HEADING_GAP,
              }
            }
          >
            <RoutineHeading routine={routine} />
          </View>
        ))}
      </View>
      <View className="flex-row justify-center pb-2">
        <View className="absolute inset-x-0 bottom-0 top-20">
          <Meadow isMirrored={index % 2 === 1} isBlooming={isBlooming} />
        </View>
        {habits.map(habit => (
          <HabitTile
            key={habit.id}
            {...habit}
            width={tileWidth}
            idleOffset={idleOffset}
          />
        ))}
        {isBlooming && <Butterfly index={index} idleOffset={idleOffset} />}
      </View>
    </View>
  );
};

export default PlantRow;
