import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PinPad from './PinPad';

/** Takes a PIN twice, and calls `onSubmit(pin)` if both match. */
const NewPinEntry = ({ title, onSubmit }) => {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  const handleSubmit = async pin => {
    setHasMismatch(firstPin !== null && pin !== firstPin);
    if (pin === firstPin) {
      await onSubmit(pin);
    }
    setFirstPin(firstPin === null ? pin : null);
  };

  return (
    <PinPad
      title={firstPin === null ? title : t('pin.repeatTitle')}
      message={t(firstPin === null ? 'pin.chooseMessage' : 'pin.repeatMessage')}
      error={hasMismatch ? t('pin.mismatch') : undefined}
      onSubmit={handleSubmit}
    />
  );
};

export default NewPinEntry;
