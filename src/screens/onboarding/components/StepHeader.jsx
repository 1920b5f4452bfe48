import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ScreenHeader from '../../../components/ScreenHeader';

const STEPS = [1, 2, 3];

const StepHeader = ({ step, hasBackButton = true }) => {
  const { t } = useTranslation();

  const progressBar = (
    <View
      accessible
      role="progressbar"
      aria-label={t('welcome.step', { step, total: STEPS.length })}
      className="flex-1 flex-row gap-1.5 px-2"
    >
      {STEPS.map(segment => (
        <View
          key={segment}
          className={`h-2 flex-1 rounded-full ${segment <= step ? 'bg-accent' : 'bg-divider'}`}
        />
      ))}
    </View>
  );

  return hasBackButton ? (
    <ScreenHeader>{progressBar}</ScreenHeader>
  ) : (
    <View className="h-16 w-full max-w-content flex-row items-center self-center px-4">
      {progressBar}
    </View>
  );
};

export default StepHeader;
