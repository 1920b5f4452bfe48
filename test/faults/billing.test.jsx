import { screen } from '@testing-library/react-native';
import {
  INTERACTIVE_TIMEOUT_MS,
  STORE_TIMEOUT_MS,
} from '../../src/commands/billing';
import { selectEntitlement } from '../../src/db/entitlement';
import {
  getDisplayedStreak,
  openDashboard,
  pressButton,
  pressTile,
} from '../support/actions';
import { advanceTime, launchApp, renderApp } from '../support/app';
import { createFamily } from '../support/family';
import { openTab } from '../support/parentActions';
import { PRO_ENTITLEMENT } from '../support/parentData';
import { suspendRequest } from './support/pendingRequest';

const MESSAGE = /The store could not be reached/;

let services;
let resolveRequest;

const openSettingsWithSuspended = async methodName => {
  ({ services } = await launchApp());
  ({ resolveRequest } = suspendRequest(services.billing, methodName));
  await openDashboard();
  await openTab('Settings');
};

describe('an entitlement request without an answer', () => {
  beforeEach(async () => {
    ({ services } = await createFamily({ habits: [{}], isPro: true }));
    suspendRequest(services.billing, 'getEntitlement');
    await renderApp(services);
  });

  test('does not block the Garden', async () => {
    await pressTile();

    expect(getDisplayedStreak()).toBe(1);
  });

  test('times out silently and keeps the cached entitlement', async () => {
    const expectedEntitlement = selectEntitlement(services.database);
    await advanceTime(services, STORE_TIMEOUT_MS);

    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
    expect(selectEntitlement(services.database)).toEqual(expectedEntitlement);
  });
});

describe('an offers request without an answer', () => {
  beforeEach(async () => {
    await openSettingsWithSuspended('getOffers');
    await pressButton(/Tendling Pro/);
  });

  test('replaces its spinner with a message at the timeout', async () => {
    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    await advanceTime(services, STORE_TIMEOUT_MS);

    expect(screen.queryByLabelText('Loading prices')).not.toBeOnTheScreen();
    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  test('is sent again by Retry', async () => {
    await advanceTime(services, STORE_TIMEOUT_MS);
    services.billing.getOffers.mockRestore();
    await pressButton('Retry');

    expect(screen.getByText('$3.99')).toBeOnTheScreen();
  });
});

describe('a purchase without an answer', () => {
  const getSubscribeButton = () =>
    screen.getByRole('button', { name: 'Subscribe' });

  beforeEach(async () => {
    await openSettingsWithSuspended('purchase');
    await pressButton(/Tendling Pro/);
    await pressButton('Subscribe');
  });

  test('keeps Subscribe busy only until the timeout', async () => {
    expect(getSubscribeButton()).toBeBusy();
    await advanceTime(services, INTERACTIVE_TIMEOUT_MS);

    expect(getSubscribeButton()).toBeEnabled();
  });

  test('is reported at the timeout and grants nothing', async () => {
    await advanceTime(services, INTERACTIVE_TIMEOUT_MS);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
    expect(selectEntitlement(services.database).isPro).toBe(false);
  });

  test('replaces the message with the subscription on a late success', async () => {
    await advanceTime(services, INTERACTIVE_TIMEOUT_MS);
    await resolveRequest(PRO_ENTITLEMENT);

    expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
    expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
  });
});

test('a restore in Settings that succeeds after its timeout clears the message', async () => {
  await openSettingsWithSuspended('restore');
  await pressButton('Restore purchases');
  await advanceTime(services, INTERACTIVE_TIMEOUT_MS);
  await resolveRequest(PRO_ENTITLEMENT);

  expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
  expect(screen.queryByText(MESSAGE)).not.toBeOnTheScreen();
});

test('a store that answers with no offers leaves the Paywall open', async () => {
  await openSettingsWithSuspended('getOffers');
  await pressButton(/Tendling Pro/);
  await resolveRequest([]);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});
