import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import EmojiSquare from '../../../components/EmojiSquare';
import { MILESTONE_DAYS } from '../../../domain/growth';

const ShelfRow = ({ title, icon, reachedDays }) => (
  <Card className="gap-3 p-4">
    <View className="flex-row items-center gap-3">
      <EmojiSquare icon={icon} />
      <AppText role="heading" variant="strong" className="flex-1">
        {title}
      </AppText>
    </View>
    <View>
      <View className="flex-row justify-evenly">
        {MILESTONE_DAYS.map(day => (
          <Badge
            key={day}
            day={day}
            width={68}
            isEarned={reachedDays.includes(day)}
          />
        ))}
      </View>
      <View className="h-3 rounded-full bg-wood" />
    </View>
  </Card>
);

export default ShelfRow;
