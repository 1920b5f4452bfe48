import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { useTranslation } from 'react-i18next';
import { enableBiometrics } from '../../commands/biometrics';
import Button from '../../components/Button';
import IconCircle from '../../components/IconCircle';
import IllustratedMessage from '../../components/IllustratedMessage';
import Screen from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import StepHeader from './components/StepHeader';

const BiometricOffer = ({ onFinish }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();

  const acceptOffer = async () => {
    const { ok } = await runCommand(enableBiometrics);
    if (ok) {
      onFinish();
    }
  };

  return (
    <Screen
      header={<StepHeader step={3} hasBackButton={false} />}
      footer={
        <>
          <Button label={t('biometrics.turnOn')} onPress={acceptOffer} />
          <Button
            testID="biometric-skip"
            variant="ghost"
            label={t('common.notNow')}
            onPress={onFinish}
          />
        </>
      }
    >
      <IllustratedMessage
        picture={<IconCircle icon={faFingerprint} />}
        title={t('biometrics.offerTitle')}
        message={t('biometrics.offerMessage')}
      />
    </Screen>
  );
};

export default BiometricOffer;
