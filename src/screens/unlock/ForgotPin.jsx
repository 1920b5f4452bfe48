import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resetPin } from '../../commands/recoveryCode';
import IconCircle from '../../components/IconCircle';
import IllustratedMessage from '../../components/IllustratedMessage';
import NewPinEntry from '../../components/NewPinEntry';
import Screen from '../../components/Screen';
import { useParentLock } from '../../context/ParentLockProvider';
import { useAppState } from '../../hooks/useAppState';
import { useCommand } from '../../hooks/useCommand';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getSettings } from '../../queries/settings';
import RecoveryCodeForm from './components/RecoveryCodeForm';

const ForgotPin = () => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const { setIsUnlocked } = useParentLock();
  const { hasRecoveryCode, biometricEnabled } = useLiveQuery(getSettings);
  const appState = useAppState();
  const [verifiedCode, setVerifiedCode] = useState(null);
  const [isCodeLost, setIsCodeLost] = useState(false);

  // This screen is outside the lock, so it must not wait for the next user.
  if (appState === 'background' && verifiedCode !== null) {
    setVerifiedCode(null);
  }

  const savePin = async pin => {
    const { ok } = await runCommand(resetPin, { code: verifiedCode, pin });
    setIsUnlocked(ok);
  };

  if (verifiedCode !== null) {
    return (
      <Screen>
        <NewPinEntry title={t('pin.newTitle')} onSubmit={savePin} />
      </Screen>
    );
  }
  if (hasRecoveryCode && !isCodeLost) {
    return (
      <RecoveryCodeForm
        onVerified={setVerifiedCode}
        onCodeLost={() => setIsCodeLost(true)}
      />
    );
  }
  return (
    <Screen title={t('recovery.forgotPin')}>
      <IllustratedMessage
        picture={<IconCircle icon={faKey} />}
        title={t('recovery.noneTitle')}
        message={t(
          biometricEnabled
            ? 'recovery.noneWithBiometrics'
            : 'recovery.noneMessage',
        )}
      />
    </Screen>
  );
};

export default ForgotPin;
