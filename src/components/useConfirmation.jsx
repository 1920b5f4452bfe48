import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';

/**
 * `requestConfirmation` takes the props of ConfirmDialog. The caller renders
 * `confirmationDialog`, so it closes with the screen when the app locks.
 */
export const useConfirmation = () => {
  const [request, setRequest] = useState(null);
  return {
    requestConfirmation: setRequest,
    confirmationDialog: request && (
      <ConfirmDialog {...request} onClose={() => setRequest(null)} />
    ),
  };
};
