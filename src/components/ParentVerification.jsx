import { faFingerprint } from '@fortawesome/free-solid-svg-icons/faFingerprint';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { verifyBiometrics } from '../commands/biometrics';
import { verifyPin } from '../commands/pin';
import { useBiometricReadiness } from '../hooks/useBiometricReadiness';
import { useBiometricSupport } from '../hooks/useBiometricSupport';
import { useCommand } from '../hooks/useCommand';
import { useLockoutSeconds } from '../hooks/useLockoutSeconds';
import Button from './Button';
import PinPad from './PinPad';

/** Calls `onVerified` after a biometric match or the current PIN. */
const ParentVerification = ({ title, onVerified }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const lockoutSeconds = useLockoutSeconds();
  const biometrics = useBiometricReadiness();
  const supportsBiometrics = useBiometricSupport();
  const [isPrompting, setIsPrompting] = useState(false);
  const [isPinWrong, setIsPinWrong] = useState(false);
  const isLockedOut = lockoutSeconds > 0;

  if (isLockedOut && isPinWrong) {
    setIsPinWrong(false);
  }

  const promptBiometrics = async () => {
    setIsPrompting(true);
    const { value: isVerified } = await runCommand(verifyBiometrics, {
      title: t('unlock.promptTitle'),
      cancel: t('unlock.usePin'),
    });
    setIsPrompting(false);
    if (isVerified && navigation.isFocused()) {
      onVerified();
    }
  };

  // Once per mount: the prompt itself changes the app state, so prompting on
  // that change would loop.
  const initialPrompt = useRef(promptBiometrics);
  useEffect(() => {
    initialPrompt.current();
  }, []);

  const submitPin = async pin => {
    const { ok, value: isVerified } = await runCommand(verifyPin, pin);
    setIsPinWrong(ok && !isVerified);
    if (isVerified) {
      onVerified();
    }
  };

  return (
    <>
      <PinPad
        title={isLockedOut ? t('unlock.lockedTitle') : title}
        message={
          isLockedOut
            ? t('unlock.countdown', { count: lockoutSeconds })
            : t('unlock.message')
        }
        error={isPinWrong ? t('unlock.wrongPin') : undefined}
        disabled={isLockedOut}
        onSubmit={submitPin}
      />
      {biometrics.isEnabled && supportsBiometrics && (
        <Button
          variant="ghost"
          icon={faFingerprint}
          label={t('unlock.useBiometrics')}
          disabled={isLockedOut || isPrompting || !biometrics.isReady}
          onPress={promptBiometrics}
        />
      )}
    </>
  );
};

export default ParentVerification;
