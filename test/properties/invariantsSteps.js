// The steps of the random walk: every command, and changes outside the app.
import fc from 'fast-check';
import { BILLING_MODES } from '../../dev/fakes/billing';
import * as billing from '../../src/commands/billing';
import * as biometrics from '../../src/commands/biometrics';
import * as children from '../../src/commands/children';
import * as entries from '../../src/commands/entries';
import * as evaluation from '../../src/commands/evaluation';
import * as habits from '../../src/commands/habits';
import * as installation from '../../src/commands/installation';
import * as milestones from '../../src/commands/milestones';
import * as pins from '../../src/commands/pin';
import * as recovery from '../../src/commands/recoveryCode';
import * as reminders from '../../src/commands/reminders';
import * as exceptions from '../../src/commands/scheduleExceptions';
import * as secrets from '../../src/commands/secrets';
import * as settings from '../../src/commands/settings';
import { MAX_TARGET } from '../../src/domain/validation';

const TIME_ZONES = ['Europe/Berlin', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'];

const advanceDay = ({ clock }) => clock.advanceDays(1);

const shiftClock = ({ clock }, dayOffset) => clock.advanceDays(dayOffset);

const changeTimeZone = ({ clock }, index) =>
  clock.setTimeZone(TIME_ZONES.at(index % TIME_ZONES.length));

const changeBillingMode = (services, index) =>
  services.billing.setMode(BILLING_MODES[index] ?? 'succeed');

const endSubscription = services => {
  services.billing.setEntitlement({
    isPro: false,
    inTrial: false,
    expiresAt: null,
  });
  return billing.refreshEntitlement(services);
};

const syncReminders = services => reminders.createReminderSync(services)();

// Independent random taps would almost never reach a milestone.
const completeTwoWeeks = (services, habitId) => {
  for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) {
    entries.incrementEntryCount(services, habitId, MAX_TARGET);
    advanceDay(services);
  }
};

// [relative frequency, function, its arguments after `services`]
const STEP_TABLE = [
  [6, advanceDay],
  [2, shiftClock, input => [input.dayOffset]],
  [1, changeTimeZone, input => [input.count]],
  [1, changeBillingMode, input => [input.count]],
  [2, endSubscription],
  [1, syncReminders],
  [4, completeTwoWeeks, input => [input.habitId]],
  [1, billing.fetchOffers],
  [2, billing.purchaseOffer, () => ['monthly']],
  [1, billing.refreshEntitlement],
  [1, billing.restorePurchases],
  [1, biometrics.disableBiometrics],
  [1, biometrics.enableBiometrics],
  [1, biometrics.verifyBiometrics],
  [1, children.createChild, input => [input.child]],
  [1, children.updateChild, input => [input.childId, input.child]],
  [0.7, children.deleteChild, input => [input.childId]],
  [8, entries.toggleEntry, input => [input.habitId]],
  [8, entries.incrementEntryCount, input => [input.habitId, input.count]],
  [4, entries.decrementEntryCount, input => [input.habitId]],
  [
    6,
    entries.setYesterdayCount,
    ({ habitId, yesterday, count }) => [{ habitId, date: yesterday, count }],
  ],
  [4, evaluation.evaluateStaleHabits],
  [6, habits.createHabit, ({ habit, childIds }) => [{ ...habit, childIds }]],
  [4, habits.updateHabit, input => [input.habitId, input.habit]],
  [2, habits.pauseHabit, input => [input.habitId, input.habit]],
  [4, habits.resumeHabit, input => [input.habitId, input.habit]],
  [2, habits.swapHabitOrder, input => [input.habitId, input.otherHabitId]],
  [1, habits.deleteHabit, input => [input.habitId]],
  [1, installation.completeFirstRun, ({ child, pin }) => [{ child, pin }]],
  [0.2, installation.deleteAllData],
  [
    2,
    milestones.dismissMilestone,
    ({ habitId, milestoneDay }) => [{ habitId, day: milestoneDay }],
  ],
  [1, pins.changePin, input => [input.pin]],
  [3, pins.verifyPin, input => [input.pin]],
  [1, recovery.issueRecoveryCode],
  [1, recovery.verifyRecoveryCode, input => [input.code]],
  [1, recovery.resetPin, ({ code, pin }) => [{ code, pin }]],
  [3, exceptions.createScheduleException, input => [input.exception]],
  [3, exceptions.stopScheduleException, input => [input.exceptionId]],
  [2, exceptions.deleteScheduleException, input => [input.exceptionId]],
  [1, secrets.refreshLockout],
  [1, settings.selectGardenOfHabit, input => [input.habitId]],
  [1, settings.updateSettings, input => [{ gardenChildId: input.childId }]],
];

export const STEPS = STEP_TABLE.map(
  ([frequency, command, getArguments = () => []]) => ({
    frequency,
    command,
    getArguments,
  }),
);

export const FIRST_RUN_STEP = STEPS.find(
  ({ command }) => command === installation.completeFirstRun,
);

export const stepArbitrary = fc.oneof(
  ...STEPS.map(step => ({
    weight: step.frequency * 10,
    arbitrary: fc.constant(step),
  })),
);
