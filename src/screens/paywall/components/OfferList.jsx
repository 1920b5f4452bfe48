import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { fetchOffers } from '../../../commands/billing';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useAppearance } from '../../../context/AppearanceProvider';
import { useServices } from '../../../context/ServicesContext';
import { getErrorMessage } from '../../../localization/errorMessage';

/** Loads the store's offers and selects the first. */
const OfferList = ({ selectedOffer, onSelect }) => {
  const { t } = useTranslation();
  const services = useServices();
  const { colors } = useAppearance();
  const [{ offers, error }, setResult] = useState({});

  const loadOffers = useCallback(async () => {
    setResult({});
    try {
      const loadedOffers = await fetchOffers(services);
      setResult({ offers: loadedOffers });
      onSelect(loadedOffers[0]);
    } catch (loadError) {
      setResult({ error: loadError });
    }
  }, [services, onSelect]);

  useEffect(() => {
    loadOffers();
  }, [loadOffers]);

  if (error) {
    return (
      <Notice
        tone="warning"
        icon={faCircleExclamation}
        text={getErrorMessage(t, error)}
      >
        {error.code !== 'storeNotConnected' && (
          <Button
            variant="ghost"
            isCompact
            label={t('common.retry')}
            onPress={loadOffers}
          />
        )}
      </Notice>
    );
  }
  if (!offers) {
    return (
      <View className="h-32 justify-center">
        <ActivityIndicator
          size="large"
          color={colors.accent}
          aria-label={t('paywall.loading')}
        />
      </View>
    );
  }

  const { period, price, trialDays } = selectedOffer;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {offers.map(offer => (
          <Pressable
            key={offer.id}
            role="radio"
            aria-checked={offer === selectedOffer}
            onPress={() => onSelect(offer)}
            className={`min-w-32 grow items-center rounded-[20px] border-2 p-3 active:opacity-70 ${offer === selectedOffer ? 'border-accent bg-accent-tint' : 'border-divider bg-card'}`}
          >
            <AppText variant="label">
              {t(`paywall.periods.${offer.period}.name`)}
            </AppText>
            <AppText variant="title">{offer.price}</AppText>
            <AppText variant="caption" tone="secondary">
              {t(`paywall.periods.${offer.period}.frequency`)}
            </AppText>
          </Pressable>
        ))}
      </View>
      {trialDays > 0 && (
        <AppText variant="medium" className="text-center">
          {t(`paywall.periods.${period}.trial`, { days: trialDays, price })}
        </AppText>
      )}
    </>
  );
};

export default OfferList;
