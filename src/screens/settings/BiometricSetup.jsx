import { useTranslation } from 'react-i18next';
import { enableBiometrics } from '../../commands/biometrics';
import ParentVerification from '../../components/ParentVerification';
import Screen from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';

/** Takes the PIN first, because an enabled biometric can then change that PIN. */
const BiometricSetup = ({ navigation }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();

  const enableAndClose = async () => {
    await runCommand(enableBiometrics);
    navigation.goBack();
  };

  return (
    <Screen title={t('biometrics.label')}>
      <ParentVerification
        title={t('unlock.confirmTitle')}
        onVerified={enableAndClose}
      />
    </Screen>
  );
};

export default BiometricSetup;
