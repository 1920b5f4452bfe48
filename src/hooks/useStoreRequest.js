import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { getErrorMessage } from '../localization/errorMessage';
import { usePlan } from './usePlan';

/**
 * `sendRequest(command, ...args)` runs a purchase or a restore, and resolves
 * true if the parent then has the paid tier. A cancellation is no error.
 */
export const useStoreRequest = () => {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const plan = usePlan();

  // A request can still succeed after its timeout was reported.
  useEffect(() => {
    if (plan.isPro) {
      setErrorMessage(null);
    }
  }, [plan.isPro]);

  const sendRequest = async (command, ...args) => {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const isPro = await command(services, ...args);
      if (isPro) {
        showSnackbar({ text: t('paywall.success') });
      } else {
        setErrorMessage(t('paywall.noSubscription'));
      }
      return isPro;
    } catch (error) {
      if (error.code !== 'purchaseCancelled') {
        setErrorMessage(getErrorMessage(t, error));
      }
      return false;
    } finally {
      setIsPending(false);
    }
  };

  return { isPending, errorMessage, sendRequest };
};
