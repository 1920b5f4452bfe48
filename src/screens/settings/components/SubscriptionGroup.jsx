import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../../../commands/billing';
import ButtonRow from '../../../components/ButtonRow';
import FieldError from '../../../components/FieldError';
import ListGroup from '../../../components/ListGroup';
import { usePlan } from '../../../hooks/usePlan';
import { usePlanDescription } from '../../../hooks/usePlanDescription';
import { useStoreRequest } from '../../../hooks/useStoreRequest';

const SubscriptionGroup = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const description = usePlanDescription(usePlan());
  const { isPending, errorMessage, sendRequest } = useStoreRequest();

  return (
    <>
      <ListGroup title={t('settings.subscription')}>
        <ButtonRow
          icon={faStar}
          label={t('plan.name')}
          detail={description}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ButtonRow
          icon={faRotateLeft}
          label={t('paywall.restore')}
          isBusy={isPending}
          onPress={() => sendRequest(restorePurchases)}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
    </>
  );
};

export default SubscriptionGroup;
