import { screen } from '@testing-library/react-native';
import { AppError } from '../../src/domain/errors';
import { getPlan } from '../../src/queries/plan';
import { pressButton, pressRole } from '../support/actions';
import { runTimers } from '../support/app';
import {
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';
import { PRO_ENTITLEMENT } from '../support/parentData';

const STORE_DELAY_MS = 3000;

let services;

beforeEach(async () => {
  ({ services } = await launchDashboard());
});

const openPaywall = () => pressButton('Upgrade');

const getSubscribeButton = () =>
  screen.getByRole('button', { name: 'Subscribe' });

const isPro = () => getPlan(services.database, services.clock.getNow()).isPro;

describe('with the offers loaded', () => {
  beforeEach(openPaywall);

  test('lists the benefits', () => {
    expect(screen.getByText('Unlimited active habits')).toBeOnTheScreen();
    expect(screen.getByText(/28 ready-made habit templates/)).toBeOnTheScreen();
    expect(screen.getByText(/Weekly insights/)).toBeOnTheScreen();
  });

  test('states the renewal and cancellation terms', () => {
    expect(
      screen.getByText(/renews automatically unless you cancel/),
    ).toBeOnTheScreen();
  });

  test.each([
    [/Monthly/, '7-day free trial, then $3.99 per month.'],
    [/Yearly/, '7-day free trial, then $29.99 per year.'],
  ])('the offer %s reads "%s"', async (offerName, expectedText) => {
    await pressRole('radio', offerName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('Close returns to the previous screen', async () => {
    await pressButton('Close');

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
  });

  test('Subscribe buys the selected offer', async () => {
    const purchase = jest.spyOn(services.billing, 'purchase');

    await pressRole('radio', /Yearly/);
    await pressButton('Subscribe');

    expect(purchase.mock.calls).toEqual([['yearly']]);
  });

  test("a purchase returns to the Dashboard, which shows the trial's end", async () => {
    await pressButton('Subscribe');

    expect(queryHeading('Dashboard')).toBeOnTheScreen();
    expect(
      screen.getByText('Your free trial ends on Friday, January 15.'),
    ).toBeOnTheScreen();
  });

  test('Restore activates a subscription that the store has', async () => {
    services.billing.setEntitlement(PRO_ENTITLEMENT);

    await pressButton('Restore purchases');

    expect(isPro()).toBe(true);
  });

  test.each([
    ['fail', /Your payment was declined/],
    ['unreachable', /could not be reached/],
  ])(
    'a purchase in store mode %s shows %s and changes nothing',
    async (mode, expectedMessage) => {
      services.billing.setMode(mode);

      await pressButton('Subscribe');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
      expect(isPro()).toBe(false);
    },
  );

  test('a cancelled purchase shows no error', async () => {
    services.billing.setMode('cancel');

    await pressButton('Subscribe');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(getSubscribeButton()).toBeEnabled();
  });

  describe('a slow purchase', () => {
    beforeEach(async () => {
      services.billing.setDelayMs(STORE_DELAY_MS);
      await pressButton('Subscribe');
    });

    test('shows Subscribe as busy and disabled', () => {
      expect(getSubscribeButton()).toBeBusy();
      expect(getSubscribeButton()).toBeDisabled();
    });

    test('completes after Close without changing the screen', async () => {
      await pressButton('Close');
      await openTab('Settings');

      await runTimers(STORE_DELAY_MS);

      expect(isPro()).toBe(true);
      expect(queryHeading('Settings')).toBeOnTheScreen();
    });
  });
});

describe('without offers', () => {
  test('shows a spinner while they load', async () => {
    services.billing.setDelayMs(STORE_DELAY_MS);

    await openPaywall();

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('Retry loads them once the store is reachable', async () => {
    services.billing.setMode('unreachable');
    await openPaywall();

    services.billing.setMode('succeed');
    await pressButton('Retry');

    expect(screen.getByText('$3.99')).toBeOnTheScreen();
  });

  test('says so when no store is connected', async () => {
    jest
      .spyOn(services.billing, 'getOffers')
      .mockRejectedValue(new AppError('storeNotConnected', 'no store'));

    await openPaywall();

    expect(screen.getByText(/No store is connected/)).toBeOnTheScreen();
    expect(getSubscribeButton()).toBeDisabled();
  });

  test('offers Retry when the store returns an empty list', async () => {
    jest.spyOn(services.billing, 'getOffers').mockResolvedValue([]);

    await openPaywall();

    expect(getSubscribeButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
