import {
  fetchOffers,
  INTERACTIVE_TIMEOUT_MS,
  purchaseOffer,
  refreshEntitlement,
  restorePurchases,
  STORE_TIMEOUT_MS,
} from '../../src/commands/billing';
import { deleteAllData } from '../../src/commands/installation';
import { selectEntitlement } from '../../src/db/entitlement';
import { getPlan } from '../../src/queries/plan';
import { createFamily } from '../support/family';
import { FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../support/parentData';

let services;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ services } = await createFamily());
});

const getCurrentPlan = () =>
  getPlan(services.database, services.clock.getNow());

const refreshWith = entitlement => {
  services.billing.setEntitlement(entitlement);
  return refreshEntitlement(services);
};

describe('refreshEntitlement', () => {
  test('stores the answer with the time of the check', async () => {
    await refreshWith(PRO_ENTITLEMENT);

    expect(selectEntitlement(services.database)).toMatchObject({
      ...PRO_ENTITLEMENT,
      lastCheckedAt: '2027-01-08T08:00:00.000Z',
    });
  });

  test('applies a reported lapse without a grace period', async () => {
    await refreshWith(PRO_ENTITLEMENT);

    await refreshWith({ ...PRO_ENTITLEMENT, isPro: false });

    expect(getCurrentPlan().isPro).toBe(false);
  });

  // A store keeps a subscription active while it retries a failed renewal.
  test('applies a live Pro answer whose expiresAt is over 7 days past', async () => {
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockResolvedValue(PRO_ENTITLEMENT);
    services.clock.advanceDays(12);

    await refreshEntitlement(services);

    expect(getCurrentPlan().isPro).toBe(true);
  });

  test('keeps the record, with its lastCheckedAt, while the store is unreachable', async () => {
    await refreshWith(PRO_ENTITLEMENT);
    const cachedEntitlement = selectEntitlement(services.database);
    services.billing.setMode('unreachable');
    services.clock.advanceDays(3);

    await refreshEntitlement(services);

    expect(selectEntitlement(services.database)).toEqual(cachedEntitlement);
  });

  test('does not call the store while the device is offline', async () => {
    const getEntitlement = jest.spyOn(services.billing, 'getEntitlement');
    services.connectivity.setConnected(false);

    await refreshEntitlement(services);

    expect(getEntitlement).not.toHaveBeenCalled();
  });

  test('does not overwrite a purchase that completed during the request', async () => {
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockImplementation(async () => {
        await purchaseOffer(services, 'monthly');
        return FREE_ENTITLEMENT;
      });

    await refreshEntitlement(services);

    expect(getCurrentPlan().isPro).toBe(true);
  });

  test('stores nothing when all data was deleted during the request', async () => {
    jest
      .spyOn(services.billing, 'getEntitlement')
      .mockImplementation(async () => {
        await deleteAllData(services);
        return PRO_ENTITLEMENT;
      });

    await refreshEntitlement(services);

    expect(selectEntitlement(services.database)).toBeNull();
  });
});

describe('purchaseOffer', () => {
  test('starts a trial that ends in 7 days', async () => {
    expect(await purchaseOffer(services, 'yearly')).toBe(true);

    expect(getCurrentPlan()).toMatchObject({
      isPro: true,
      trialEndsAt: '2027-01-15T08:00:00.000Z',
    });
  });

  test('leaves no trial date in the plan once that date has passed', async () => {
    await purchaseOffer(services, 'yearly');

    services.clock.advanceDays(8);

    expect(getCurrentPlan()).toMatchObject({ isPro: true, trialEndsAt: null });
  });

  test.each([
    ['fail', 'purchaseFailed'],
    ['cancel', 'purchaseCancelled'],
    ['unreachable', 'storeUnreachable'],
  ])('in mode %s rejects with %s and stores nothing', async (mode, code) => {
    services.billing.setMode(mode);

    await expect(purchaseOffer(services, 'monthly')).rejects.toMatchObject({
      code,
    });

    expect(selectEntitlement(services.database)).toBeNull();
  });

  test('stores a purchase that completes after the timeout', async () => {
    services.billing.setDelayMs(INTERACTIVE_TIMEOUT_MS + 1);

    purchaseOffer(services, 'monthly').catch(() => {});
    await jest.runAllTimersAsync();

    expect(getCurrentPlan().isPro).toBe(true);
  });
});

test.each([
  ['fetchOffers', STORE_TIMEOUT_MS, fetchOffers],
  ['purchaseOffer', INTERACTIVE_TIMEOUT_MS, purchaseOffer],
  ['restorePurchases', INTERACTIVE_TIMEOUT_MS, restorePurchases],
])(
  '%s reports an unreachable store after %i ms without an answer',
  async (_name, timeoutMs, command) => {
    services.billing.setDelayMs(2 * timeoutMs);

    const errorCode = command(services, 'monthly').catch(error => error.code);
    await jest.advanceTimersByTimeAsync(timeoutMs);

    expect(await errorCode).toBe('storeUnreachable');
  },
);
