import { AppError } from '../../src/domain/errors';
import * as billing from '../../src/services/billing';

test.each(['getOffers', 'getEntitlement', 'purchase', 'restore'])(
  '%s rejects with storeNotConnected',
  async methodName => {
    const result = billing[methodName]();

    await expect(result).rejects.toBeInstanceOf(AppError);
    await expect(result).rejects.toMatchObject({ code: 'storeNotConnected' });
  },
);
