import { replaceEntitlementRow, selectEntitlement } from '../db/entitlement';
import { selectSettings } from '../db/settings';
import { AppError } from '../domain/errors';
import { MINUTE_MS, SECOND_MS } from '../domain/time';

export const STORE_TIMEOUT_MS = 15 * SECOND_MS;
// A purchase or a restore waits for the parent in the store's own dialogs.
export const INTERACTIVE_TIMEOUT_MS = 2 * MINUTE_MS;

const withTimeout = (request, timeoutMs) => {
  let timer;
  const timeout = new Promise((_, reject) => {
    const message = `the store did not answer within ${timeoutMs} ms`;
    timer = setTimeout(
      () => reject(new AppError('storeUnreachable', message)),
      timeoutMs,
    );
  });
  return Promise.race([request, timeout]).finally(() => clearTimeout(timer));
};

const saveEntitlement = (
  { database, clock },
  { isPro, inTrial, expiresAt },
) => {
  // An answer can arrive after "Delete all data".
  if (selectSettings(database) !== null) {
    const lastCheckedAt = clock.getNow().toISOString();
    database.runTransaction(() =>
      replaceEntitlementRow(database, {
        isPro,
        inTrial,
        expiresAt,
        lastCheckedAt,
      }),
    );
  }
  return isPro;
};

// An answer that arrives after the timeout is still stored: the parent has paid.
const awaitEntitlement = (services, request) =>
  withTimeout(
    request.then(entitlement => saveEntitlement(services, entitlement)),
    INTERACTIVE_TIMEOUT_MS,
  );

export const fetchOffers = async ({ billing }) => {
  const offers = await withTimeout(billing.getOffers(), STORE_TIMEOUT_MS);
  if (offers.length === 0) {
    throw new AppError('storeUnreachable', 'getOffers returned no offers');
  }
  return offers;
};

/** Resolves true if the parent now has the paid tier. */
export const purchaseOffer = (services, offerId) =>
  awaitEntitlement(services, services.billing.purchase(offerId));

/** Resolves true if the store found a subscription. */
export const restorePurchases = services =>
  awaitEntitlement(services, services.billing.restore());

/** Stores the live entitlement. Without an answer, the cached one stays. */
export const refreshEntitlement = async services => {
  const { database, billing, connectivity } = services;
  if (!(await connectivity.isConnected())) {
    return;
  }
  const readCache = () => JSON.stringify(selectEntitlement(database));
  const cacheBeforeRequest = readCache();
  const entitlement = await withTimeout(
    billing.getEntitlement(),
    STORE_TIMEOUT_MS,
  ).catch(() => null);
  // A purchase that completed during the request is newer than this answer.
  if (entitlement !== null && readCache() === cacheBeforeRequest) {
    saveEntitlement(services, entitlement);
  }
};
