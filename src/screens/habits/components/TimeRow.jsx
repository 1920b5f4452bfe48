import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import { useAppearance } from '../../../context/AppearanceProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { useServices } from '../../../context/ServicesContext';

/** Shows an 'HH:mm' `value` and opens the device's time picker. */
const TimeRow = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { isDark } = useAppearance();
  const { formatTime, is24Hour, languageTag } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const confirmTime = time => {
    setIsPickerOpen(false);
    onChange(time);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatTime(value)}`}
        onPress={openPicker}
        className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 rounded-2xl bg-muted px-4 py-3 active:opacity-70"
      >
        <AppText variant="medium">{label}</AppText>
        <AppText variant="strong">{formatTime(value)}</AppText>
      </Pressable>
      {isPickerOpen && (
        <TimePicker
          value={value}
          is24Hour={is24Hour}
          languageTag={languageTag}
          isDark={isDark}
          title={label}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};

export default TimeRow;
