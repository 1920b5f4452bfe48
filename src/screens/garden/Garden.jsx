import { View } from 'react-native';
import { useCurrentDate } from '../../context/ClockProvider';
import { isInBloom } from '../../domain/growth';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getChildSelection } from '../../queries/children';
import { getHabitsForDate, getPendingMilestone } from '../../queries/garden';
import GardenSky from './components/GardenSky';
import GardenToolbar from './components/GardenToolbar';
import MilestoneCeremony from './components/MilestoneCeremony';
import PlantGrid from './components/PlantGrid';

const Garden = () => {
  const { today } = useCurrentDate();
  const { profiles, child } = useLiveQuery(getChildSelection);
  const childId = child?.id ?? null;
  const habits = useLiveQuery(getHabitsForDate, childId, today);
  const milestone = useLiveQuery(getPendingMilestone, childId);
  const dayStatuses = habits
    .filter(habit => habit.isScheduled)
    .map(habit => habit.dayStatus);
  const isBlooming = isInBloom(dayStatuses);

  return (
    <View className="flex-1 bg-meadow">
      <GardenToolbar
        profiles={profiles}
        child={child}
        isBlooming={isBlooming}
      />
      <PlantGrid
        key={childId}
        habits={habits}
        hasChild={child !== null}
        isBlooming={isBlooming}
        header={
          <GardenSky
            name={child?.name}
            dayStatuses={dayStatuses}
            isBlooming={isBlooming}
          />
        }
      />
      {milestone && <MilestoneCeremony milestone={milestone} />}
    </View>
  );
};

export default Garden;
