import { useEffect } from 'react';
import { refreshEntitlement } from '../commands/billing';
import { useCurrentDate } from '../context/ClockProvider';
import { useServices } from '../context/ServicesContext';
import { useAppState } from './useAppState';

/** Asks the store at launch, on return to the foreground and once a day. */
export const useEntitlementRefresh = isEnabled => {
  const services = useServices();
  const { today } = useCurrentDate();
  const isInForeground = useAppState() !== 'background';

  useEffect(() => {
    if (isEnabled && isInForeground) {
      refreshEntitlement(services).catch(error =>
        console.warn('Refreshing the entitlement failed', error),
      );
    }
  }, [services, isEnabled, isInForeground, today]);
};
