import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useLocale } from '../../../context/LocaleProvider';

const LABEL_PROPS = {
  variant: 'small',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

/** One day of the chart. `percent` is null on a day with nothing scheduled. */
const CompletionBar = ({ date, percent, isToday }) => {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useLocale();
  const isRestDay = percent === null;
  const valueText = isRestDay ? t('marks.rest') : formatPercent(percent);
  const accessibilityLabel = `${formatDate(date, 'long')}: ${valueText}`;

  return (
    <View
      testID="completion-bar"
      accessible
      role="img"
      aria-label={accessibilityLabel}
      accessibilityHint={
        isToday && !isRestDay ? t('insights.todayInProgress') : undefined
      }
      className="flex-1 items-center gap-1"
    >
      <AppText {...LABEL_PROPS} tone="secondary">
        {isRestDay ? t('insights.rest') : valueText}
      </AppText>
      {isRestDay ? (
        <View className="h-32 justify-end pb-2">
          <Icon icon={faMoon} tone="outline" />
        </View>
      ) : (
        <View
          className={`h-32 w-2/3 max-w-10 justify-end overflow-hidden rounded-xl bg-muted ${isToday ? 'border-2 border-dashed border-accent p-0.5' : ''}`}
        >
          <View
            className="rounded-lg bg-accent"
            style={{ height: `${percent}%` }}
          />
        </View>
      )}
      <AppText {...LABEL_PROPS} tone={isToday ? 'accent' : 'secondary'}>
        {formatDate(date, 'weekdayShort')}
      </AppText>
    </View>
  );
};

export default CompletionBar;
