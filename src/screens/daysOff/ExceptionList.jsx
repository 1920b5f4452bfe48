import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IllustratedMessage from '../../components/IllustratedMessage';
import Plant from '../../components/Plant';
import Screen from '../../components/Screen';
import { useCurrentDate } from '../../context/ClockProvider';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getScheduleExceptions } from '../../queries/scheduleExceptions';
import ExceptionCard from './components/ExceptionCard';

const ExceptionList = ({ navigation }) => {
  const { t } = useTranslation();
  const exceptions = useLiveQuery(
    getScheduleExceptions,
    useCurrentDate().today,
  );

  return (
    <Screen
      title={t('daysOff.title')}
      footer={
        <Button
          icon={faPlus}
          label={t('daysOff.add')}
          onPress={() => navigation.navigate('ExceptionEditor')}
        />
      }
    >
      {exceptions.length === 0 ? (
        <IllustratedMessage
          picture={
            <Plant species="palm" stage="tree" state="resting" width={144} />
          }
          title={t('daysOff.emptyTitle')}
          message={t('daysOff.message')}
        />
      ) : (
        <AppText tone="secondary">{t('daysOff.message')}</AppText>
      )}
      {exceptions.map(exception => (
        <ExceptionCard key={exception.id} exception={exception} />
      ))}
    </Screen>
  );
};

export default ExceptionList;
