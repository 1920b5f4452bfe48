import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import IllustratedMessage from '../../components/IllustratedMessage';
import TabScreen from '../../components/TabScreen';
import { useManagedChild } from '../../context/ManagedChildProvider';
import { usePlan } from '../../hooks/usePlan';
import WeekReport from './components/WeekReport';

const Insights = ({ navigation }) => {
  const { t } = useTranslation();
  const childId = useManagedChild().child?.id ?? null;
  const { isPro } = usePlan();

  return (
    <TabScreen title={t('insights.title')} hasChildSwitcher={isPro}>
      {isPro ? (
        <WeekReport key={childId} childId={childId} />
      ) : (
        <Card>
          <IllustratedMessage
            picture={<IconCircle icon={faChartSimple} />}
            title={t('insights.lockedTitle')}
            message={t('insights.lockedMessage')}
          >
            <Button
              label={t('insights.unlock')}
              onPress={() => navigation.navigate('Paywall')}
            />
          </IllustratedMessage>
        </Card>
      )}
    </TabScreen>
  );
};

export default Insights;
