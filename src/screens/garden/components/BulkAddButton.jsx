import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';

const AMOUNT = 5;

const BulkAddButton = ({ title, onAdd }) => {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('garden.addTo', { amount: AMOUNT, title })}
      onPress={() => onAdd(AMOUNT)}
      className="h-12 w-12 items-center justify-center rounded-full border-2 border-card bg-water active:opacity-70"
    >
      <AppText variant="strong" tone="onAccent" maxFontSizeMultiplier={1.5}>
        {`+${AMOUNT}`}
      </AppText>
    </Pressable>
  );
};

export default BulkAddButton;
