import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { usePlan } from '../../../hooks/usePlan';
import { usePlanDescription } from '../../../hooks/usePlanDescription';

const PlanSummary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();
  const description = usePlanDescription(plan);

  if (plan.isPro && plan.trialEndsAt === null) {
    return null;
  }
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-between rounded-2xl border border-accent-edge bg-accent-tint py-1">
      <AppText
        variant="caption"
        className="shrink grow basis-40 py-3.5 pl-4 pr-2"
      >
        {description}
      </AppText>
      {!plan.isPro && (
        <Button
          variant="ghost"
          isCompact
          label={t('plan.upgrade')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </View>
  );
};

export default PlanSummary;
