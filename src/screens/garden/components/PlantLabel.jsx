import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { getStatusText } from '../plantPresentation';
import StageDots from './StageDots';

const PlantLabel = habit => {
  const { t } = useTranslation();
  const statusText = getStatusText(t, habit);

  return (
    <Card className="mx-1.5 -mt-1 items-center gap-1 px-2 py-2">
      <AppText variant="strong" className="max-w-full text-center">
        {habit.title}
      </AppText>
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-3">
        <View className="flex-row items-center gap-1">
          <Icon
            icon={faFire}
            size={14}
            tone={habit.currentStreak > 0 ? 'flame' : 'outline'}
          />
          <AppText testID="current-streak" variant="label">
            {habit.currentStreak}
          </AppText>
        </View>
        {statusText && (
          <AppText variant="caption" tone="secondary">
            {statusText}
          </AppText>
        )}
      </View>
      <StageDots stage={habit.stage} streak={habit.currentStreak} />
    </Card>
  );
};

export default PlantLabel;
