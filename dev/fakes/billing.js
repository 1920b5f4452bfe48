import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { AppError } from '../../src/domain/errors';

export const BILLING_MODES = ['succeed', 'fail', 'cancel', 'unreachable'];

const OFFERS = [
  { id: 'monthly', period: 'month', price: '$3.99', trialDays: 7 },
  { id: 'yearly', period: 'year', price: '$29.99', trialDays: 7 },
];
const MONTHS_PER_PERIOD = { month: 1, year: 12 };
const FREE_ENTITLEMENT = { isPro: false, inTrial: false, expiresAt: null };

// At expiresAt, a subscription renews if it has a renewalPeriod and lapses if not.
const calculateEntitlement = (subscription, now) => {
  const { renewalPeriod, ...entitlement } = subscription;
  if (!entitlement.expiresAt || new Date(entitlement.expiresAt) > now) {
    return entitlement;
  }
  if (!renewalPeriod) {
    return { ...entitlement, isPro: false, inTrial: false };
  }
  let expiryDate = new Date(entitlement.expiresAt);
  while (expiryDate <= now) {
    expiryDate = addMonths(expiryDate, MONTHS_PER_PERIOD[renewalPeriod]);
  }
  return { isPro: true, inTrial: false, expiresAt: expiryDate.toISOString() };
};

/**
 * An in-memory store. `onChange` receives each new subscription as a JSON value
 * that can be passed back as `entitlement`.
 */
export const createFakeBilling = ({
  clock = { getNow: () => new Date() },
  delayMs = 0,
  entitlement = FREE_ENTITLEMENT,
  onChange,
} = {}) => {
  let mode = 'succeed';
  let responseDelayMs = delayMs;
  let subscription = entitlement;

  const setSubscription = nextSubscription => {
    subscription = nextSubscription;
    onChange?.(subscription);
  };

  const simulateRequest = async () => {
    if (responseDelayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, responseDelayMs));
    }
    if (mode === 'unreachable') {
      throw new AppError('storeUnreachable', 'The store did not respond.');
    }
  };

  return {
    async getOffers() {
      await simulateRequest();
      return OFFERS;
    },

    async getEntitlement() {
      await simulateRequest();
      return calculateEntitlement(subscription, clock.getNow());
    },

    async purchase(offerId) {
      await simulateRequest();
      const offer = OFFERS.find(({ id }) => id === offerId);
      if (!offer) {
        throw new AppError(
          'purchaseFailed',
          `offerId must be monthly or yearly, received ${offerId}`,
        );
      }
      if (mode === 'cancel') {
        throw new AppError('purchaseCancelled', 'The purchase was cancelled.');
      }
      if (mode === 'fail') {
        throw new AppError('purchaseFailed', 'Your payment was declined.');
      }
      setSubscription({
        isPro: true,
        inTrial: true,
        expiresAt: addDays(clock.getNow(), offer.trialDays).toISOString(),
        renewalPeriod: offer.period,
      });
      return calculateEntitlement(subscription, clock.getNow());
    },

    async restore() {
      await simulateRequest();
      if (mode === 'fail') {
        throw new AppError(
          'purchaseFailed',
          'Your purchases could not be restored.',
        );
      }
      return calculateEntitlement(subscription, clock.getNow());
    },

    setMode(nextMode) {
      if (!BILLING_MODES.includes(nextMode)) {
        throw new Error(
          `mode must be one of ${BILLING_MODES.join(', ')}, received ${nextMode}`,
        );
      }
      mode = nextMode;
    },

    setDelayMs(nextDelayMs) {
      responseDelayMs = nextDelayMs;
    },

    setEntitlement: setSubscription,
  };
};
