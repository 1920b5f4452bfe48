import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmojiSquare from '../../../components/EmojiSquare';
import Icon from '../../../components/Icon';
import Tag from '../../../components/Tag';
import { useLargeText } from '../../../hooks/useLargeText';
import FixYesterdayDialog from './FixYesterdayDialog';
import RecentDays from './RecentDays';

const STATUS_TONES = {
  active: 'secondary',
  paused: 'warning',
  graduated: 'accent',
};

const HabitRow = ({ habit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useLargeText();
  const [dayToFix, setDayToFix] = useState(null);
  const yesterday = habit.days.at(-2);
  const stageName = t(`stages.${habit.stage}`);
  const statusName = t(`statuses.${habit.status}`);

  const accessibilityLabel = [
    habit.title,
    t('common.streak', { count: habit.currentStreak }),
    `${t('dashboard.best')} ${habit.bestStreak}`,
    stageName,
    statusName,
  ].join(', ');

  return (
    <Card className="pb-1">
      <Pressable
        testID="habit-row"
        role="button"
        aria-label={accessibilityLabel}
        onPress={() =>
          navigation.navigate('HabitEditor', { habitId: habit.id })
        }
        className="flex-row items-center gap-3 px-4 pb-1 pt-4 active:opacity-60"
      >
        <EmojiSquare icon={habit.icon} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="strong" className="shrink">
              {habit.title}
            </AppText>
            <Tag label={statusName} tone={STATUS_TONES[habit.status]} />
          </View>
          <View className="flex-row items-center gap-1">
            <Icon
              icon={faFire}
              size={13}
              tone={habit.currentStreak > 0 ? 'flame' : 'outline'}
            />
            <AppText variant="caption" tone="secondary" className="flex-1">
              {`${habit.currentStreak} · ${t('dashboard.best')} `}
              <AppText testID="best-streak" variant="caption" tone="secondary">
                {habit.bestStreak}
              </AppText>
              {` · ${stageName}`}
            </AppText>
          </View>
        </View>
      </Pressable>
      <View className="flex-row flex-wrap items-center">
        <RecentDays days={habit.days} />
        {yesterday?.isScheduled && (
          <View className={`items-end ${isLargeText ? '' : 'flex-1'}`}>
            <Button
              variant="ghost"
              isCompact
              label={t('fix.title')}
              accessibilityHint={habit.title}
              onPress={() => setDayToFix(yesterday)}
            />
          </View>
        )}
      </View>
      {dayToFix && (
        <FixYesterdayDialog
          habit={habit}
          day={dayToFix}
          onClose={() => setDayToFix(null)}
        />
      )}
    </Card>
  );
};

export default HabitRow;
