import { View } from 'react-native';
import RoutineHeading from '../../../components/RoutineHeading';
import { useIdleMotion } from '../../../hooks/useIdleMotion';
import Butterfly from './Butterfly';
import HabitTile from './HabitTile';
import Meadow from './Meadow';

const PlantRow = ({
  habits,
  routine,
  index,
  tileWidth,
  isBlooming,
  isVisible,
}) => {
  const idleOffset = useIdleMotion(isVisible);

  return (
    <View>
      {routine && (
        <View className="mx-4 mt-3 self-center rounded-full bg-card py-1 pl-3 pr-4">
          <RoutineHeading routine={routine} />
        </View>
      )}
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
