import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { purchaseOffer, restorePurchases } from '../../commands/billing';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { FREE_HABIT_LIMIT } from '../../domain/limits';
import { usePlan } from '../../hooks/usePlan';
import { usePlanDescription } from '../../hooks/usePlanDescription';
import { useStoreRequest } from '../../hooks/useStoreRequest';
import Benefits from './components/Benefits';
import OfferList from './components/OfferList';
import PaywallHeader from './components/PaywallHeader';

const Paywall = ({ navigation }) => {
  const { t } = useTranslation();
  const plan = usePlan();
  const planDescription = usePlanDescription(plan);
  const { isPending, errorMessage, sendRequest } = useStoreRequest();
  const [offer, setOffer] = useState(null);

  const requestAndClose = async (command, ...args) => {
    if ((await sendRequest(command, ...args)) && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      header={<PaywallHeader />}
      footer={
        !plan.isPro && (
          <>
            <FieldError message={errorMessage} />
            <Button
              label={t('paywall.subscribe')}
              isBusy={isPending}
              disabled={offer === null}
              onPress={() => requestAndClose(purchaseOffer, offer.id)}
            />
          </>
        )
      }
    >
      <Benefits />
      {plan.isPro ? (
        <Notice icon={faCircleCheck} text={planDescription} />
      ) : (
        <OfferList selectedOffer={offer} onSelect={setOffer} />
      )}
      <AppText variant="caption" tone="secondary">
        {`${t('paywall.terms')} ${t('paywall.freeTier', { max: FREE_HABIT_LIMIT })}`}
      </AppText>
      <View className="flex-row flex-wrap justify-center">
        {!plan.isPro && (
          <Button
            variant="ghost"
            isCompact
            label={t('paywall.restore')}
            disabled={isPending}
            onPress={() => requestAndClose(restorePurchases)}
          />
        )}
        <Button
          variant="ghost"
          isCompact
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </Screen>
  );
};

export default Paywall;
