import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppState } from './useAppState';

/** True once the device has reported an enrolled face or finger. */
export const useBiometricSupport = () => {
  const { biometrics } = useServices();
  const appState = useAppState();
  const [isSupported, setIsSupported] = useState(false);

  useEffect(() => {
    biometrics.isSupported().then(setIsSupported, () => setIsSupported(false));
  }, [biometrics, appState]);

  return isSupported;
};
