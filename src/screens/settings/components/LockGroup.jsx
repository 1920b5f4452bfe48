import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { disableBiometrics } from '../../../commands/biometrics';
import ButtonRow from '../../../components/ButtonRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import SwitchRow from '../../../components/SwitchRow';
import { useConfirmation } from '../../../components/useConfirmation';
import { useBiometricSupport } from '../../../hooks/useBiometricSupport';
import { useCommand } from '../../../hooks/useCommand';

const LockGroup = ({ settings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const supportsBiometrics = useBiometricSupport();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const confirmBiometrics = () =>
    requestConfirmation({
      title: t('biometrics.offerTitle'),
      message: t('biometrics.offerMessage'),
      confirmLabel: t('biometrics.turnOn'),
      onConfirm: () => navigation.navigate('BiometricSetup'),
    });

  const openRecoveryCode = () => navigation.navigate('RecoveryCode');

  const confirmReplacement = () =>
    requestConfirmation({
      title: t('recovery.replaceTitle'),
      message: t('recovery.replaceMessage'),
      confirmLabel: t('common.continue'),
      onConfirm: openRecoveryCode,
    });

  return (
    <>
      <ListGroup title={t('settings.lock')}>
        {supportsBiometrics || settings.biometricEnabled ? (
          <SwitchRow
            icon={faFingerprint}
            label={t('biometrics.label')}
            isOn={settings.biometricEnabled}
            onChange={isOn =>
              isOn ? confirmBiometrics() : runCommand(disableBiometrics)
            }
          />
        ) : (
          <ListRow
            icon={faFingerprint}
            label={t('biometrics.label')}
            detail={t('biometrics.unavailable')}
          />
        )}
        <ButtonRow
          icon={faLock}
          label={t('pin.change')}
          onPress={() => navigation.navigate('ChangePin')}
        />
        <ButtonRow
          icon={faKey}
          label={t('recovery.title')}
          detail={t(
            settings.hasRecoveryCode
              ? 'recovery.replaceDetail'
              : 'recovery.createDetail',
          )}
          onPress={
            settings.hasRecoveryCode ? confirmReplacement : openRecoveryCode
          }
        />
      </ListGroup>
      {confirmationDialog}
    </>
  );
};

export default LockGroup;
