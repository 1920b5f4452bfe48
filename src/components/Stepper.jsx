import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from './AppText';

const Stepper = ({ value, min, max, onChange }) => {
  const { t } = useTranslation();

  const renderButton = step => {
    const nextValue = Math.max(min, Math.min(value + step, max));
    const amount = Math.abs(step);
    return (
      <Pressable
        key={step}
        role="button"
        aria-label={t(step > 0 ? 'common.add' : 'common.subtract', { amount })}
        aria-valuetext={String(value)}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
        className={`h-12 w-12 items-center justify-center rounded-full bg-muted active:opacity-70 ${nextValue === value ? 'opacity-40' : ''}`}
      >
        <AppText variant="strong" maxFontSizeMultiplier={1.6}>
          {`${step > 0 ? '+' : '−'}${amount}`}
        </AppText>
      </Pressable>
    );
  };

  return (
    <View className="w-full max-w-80 flex-row items-center gap-1">
      {[-5, -1].map(renderButton)}
      <AppText
        variant="heading"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {value}
      </AppText>
      {[1, 5].map(renderButton)}
    </View>
  );
};

export default Stepper;
