import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import EmojiSquare from '../../../components/EmojiSquare';
import ListGroup from '../../../components/ListGroup';
import { useLocale } from '../../../context/LocaleProvider';

const CompletionTable = ({ habits }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useLocale();

  const describeAverage = ({ value, unit }) =>
    t('insights.average', {
      unit: t(`units.${unit}`),
      value: formatNumber(value),
    });

  return (
    <ListGroup title={t('insights.byHabit')}>
      {habits.map(({ id, icon, title, average, doneCount, scheduledCount }) => (
        <ButtonRow
          key={id}
          picture={<EmojiSquare icon={icon} />}
          label={title}
          detail={average && describeAverage(average)}
          onPress={() => navigation.navigate('MonthlyHistory', { habitId: id })}
        >
          <AppText
            variant="strong"
            aria-label={t('insights.total', {
              done: doneCount,
              total: scheduledCount,
            })}
          >
            {scheduledCount === 0 ? '–' : `${doneCount}/${scheduledCount}`}
          </AppText>
        </ButtonRow>
      ))}
    </ListGroup>
  );
};

export default CompletionTable;
