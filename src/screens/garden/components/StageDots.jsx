import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { getMilestoneProgress, MILESTONE_DAYS } from '../../../domain/growth';

/** One dot for each day to the next milestone. A tree has a star for each milestone. */
const StageDots = ({ stage, streak }) => {
  if (stage === 'tree') {
    return (
      <View className="h-3 flex-row gap-1">
        {MILESTONE_DAYS.map(day => (
          <Icon key={day} icon={faStar} size={12} tone="gold" />
        ))}
      </View>
    );
  }

  const { doneCount, totalCount } = getMilestoneProgress(streak);
  return (
    <View className="h-3 flex-row items-center gap-1">
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          testID={index < doneCount ? 'stage-dot-done' : 'stage-dot-open'}
          className={`h-2 w-2 rounded-full ${index < doneCount ? 'bg-accent' : 'bg-divider'}`}
        />
      ))}
    </View>
  );
};

export default StageDots;
