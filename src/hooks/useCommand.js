import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { AppError } from '../domain/errors';
import { getErrorMessage } from '../localization/errorMessage';
import i18n from '../localization/i18n';

/**
 * Returns `runCommand(command, ...args)`, which calls the command at once with
 * the services. It resolves `{ ok, value }` and shows any failure to the user.
 */
export const useCommand = () => {
  const services = useServices();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (command, ...args) => {
      try {
        return { ok: true, value: await command(services, ...args) };
      } catch (error) {
        if (!(error instanceof AppError)) {
          console.error(error);
        }
        showSnackbar({ text: getErrorMessage(i18n.t, error), isError: true });
        return { ok: false };
      }
    },
    [services, showSnackbar],
  );
};
