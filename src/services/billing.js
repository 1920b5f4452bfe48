import { AppError } from '../domain/errors';

const rejectCall = methodName =>
  Promise.reject(
    new AppError(
      'storeNotConnected',
      `billing.${methodName} failed: no store is connected`,
    ),
  );

export const getOffers = () => rejectCall('getOffers');
export const getEntitlement = () => rejectCall('getEntitlement');
export const purchase = () => rejectCall('purchase');
export const restore = () => rejectCall('restore');
