import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { MILESTONE_DAYS } from '../../../domain/growth';
import { toLocalDate } from '../../../domain/time';

const MilestoneList = ({ milestones }) => {
  const { t } = useTranslation();
  const { timeZone } = useCurrentDate();
  const { formatDate } = useLocale();

  const renderMilestone = day => {
    const reachedAt = milestones.find(
      milestone => milestone.day === day,
    )?.reachedAt;
    return (
      <View key={day} className="flex-1 items-center gap-1">
        <Badge day={day} width={56} isEarned={reachedAt !== undefined} />
        <AppText variant="small" tone="secondary" className="text-center">
          {reachedAt
            ? formatDate(toLocalDate(new Date(reachedAt), timeZone), 'withYear')
            : t('history.notYet')}
        </AppText>
      </View>
    );
  };

  return (
    <Card>
      <AppText role="heading" variant="strong">
        {t('history.milestones')}
      </AppText>
      <View className="flex-row">{MILESTONE_DAYS.map(renderMilestone)}</View>
    </Card>
  );
};

export default MilestoneList;
