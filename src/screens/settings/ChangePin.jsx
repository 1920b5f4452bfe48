import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changePin } from '../../commands/pin';
import NewPinEntry from '../../components/NewPinEntry';
import ParentVerification from '../../components/ParentVerification';
import Screen from '../../components/Screen';
import { useSnackbar } from '../../context/SnackbarContext';
import { useCommand } from '../../hooks/useCommand';

const ChangePin = ({ navigation }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const showSnackbar = useSnackbar();
  const [isVerified, setIsVerified] = useState(false);

  const savePin = async pin => {
    const { ok } = await runCommand(changePin, pin);
    if (ok) {
      showSnackbar({ text: t('pin.changed') });
      navigation.goBack();
    }
  };

  return (
    <Screen title={t('pin.change')}>
      {isVerified ? (
        <NewPinEntry title={t('pin.newTitle')} onSubmit={savePin} />
      ) : (
        <ParentVerification
          title={t('unlock.confirmTitle')}
          onVerified={() => setIsVerified(true)}
        />
      )}
    </Screen>
  );
};

export default ChangePin;
