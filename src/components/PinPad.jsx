import { faDeleteLeft } from '@fortawesome/free-solid-svg-icons/faDeleteLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { sharedStyles } from '../constants/styles';
import { PIN_LENGTH } from '../domain/parentLock';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const COMPACT_SCREEN_HEIGHT = 700;

/** The fourth digit calls `onSubmit(pin)`. The pad clears when that settles. */
const PinPad = ({ title, message, error, disabled = false, onSubmit }) => {
  const { t } = useTranslation();
  const isCompact = useSafeAreaFrame().height < COMPACT_SCREEN_HEIGHT;
  const [digits, setDigits] = useState('');
  const isDisabled = disabled || digits.length === PIN_LENGTH;
  const keyClasses = `w-20 items-center justify-center rounded-full active:opacity-50 ${isCompact ? 'h-14' : 'h-20'}`;
  // Typing hides the error, so that the same error shows anew when it recurs.
  const visibleError = digits === '' ? error : undefined;
  useAnnouncement(title);
  useAnnouncement(visibleError);

  const appendDigit = async digit => {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      await onSubmit(pin);
      setDigits('');
    }
  };

  const renderKey = digit => (
    <Pressable
      key={digit}
      testID={`pin-key-${digit}`}
      role="button"
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => appendDigit(digit)}
      className={`bg-card ${keyClasses}`}
      style={sharedStyles.cardShadow}
    >
      <AppText variant="title">{digit}</AppText>
    </Pressable>
  );

  return (
    <View
      className={`grow items-center justify-center ${isCompact ? 'gap-4' : 'gap-7'}`}
    >
      <View className="w-full max-w-sm gap-1">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText
          tone={visibleError ? 'danger' : 'secondary'}
          className="min-h-12 text-center"
        >
          {visibleError ?? message}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('pin.progress', {
          done: digits.length,
          total: PIN_LENGTH,
        })}
        className="flex-row gap-5"
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-4 w-4 rounded-full border-2 ${index < digits.length ? 'border-accent bg-accent' : 'border-outline'}`}
          />
        ))}
      </View>
      <View className={`gap-3 ${disabled ? 'opacity-40' : ''}`}>
        {DIGIT_ROWS.map(row => (
          <View key={row[0]} className="flex-row gap-4">
            {row.map(renderKey)}
          </View>
        ))}
        <View className="flex-row justify-end gap-4">
          {renderKey('0')}
          <Pressable
            role="button"
            aria-label={t('pin.deleteDigit')}
            disabled={isDisabled}
            onPress={() => setDigits(digits.slice(0, -1))}
            className={keyClasses}
          >
            <Icon icon={faDeleteLeft} size={28} tone="secondary" />
          </Pressable>
        </View>
      </View>
    </View>
  );
};

export default PinPad;
