import { selectChildren } from '../db/children';
import { selectSettings } from '../db/settings';
import i18n from '../localization/i18n';
import { resolveLocale } from '../localization/languages';
import { getReminderPlan } from '../queries/reminders';

/** Returns a Map from habit id to the `{ fireDates, body }` to schedule. */
const getRequests = ({ database, locale }, plan) => {
  const children = selectChildren(database);
  const { language } = resolveLocale(
    selectSettings(database)?.language,
    locale.getLanguageTags(),
  );
  const t = i18n.getFixedT(language);

  const formatBody = ({ title, childId }) => {
    const { name } = children.find(child => child.id === childId);
    return children.length > 1
      ? t('reminders.bodyWithName', { name, title })
      : t('reminders.body', { title });
  };

  return new Map(
    plan.map(({ habit, fireDates }) => [
      habit.id,
      { fireDates, body: formatBody(habit) },
    ]),
  );
};

const logFailure = error =>
  console.warn('Reminder synchronisation failed', error);

/**
 * Returns `syncReminders`, which makes the pending reminders equal the plan.
 * Calls run one at a time and never reject; the next call retries a failure.
 */
export const createReminderSync = services => {
  const { database, clock, reminders } = services;
  // Habit id to its request as JSON, or to null while its state is unknown.
  const appliedRequests = new Map();
  let hasCancelledAll = false;
  let queue = Promise.resolve();

  const cancelHabit = async habitId => {
    appliedRequests.set(habitId, null);
    await reminders.cancelForHabit(habitId);
    appliedRequests.delete(habitId);
  };

  const scheduleHabit = async (habitId, request) => {
    appliedRequests.set(habitId, null);
    const { ok } = await reminders.schedule(
      habitId,
      request.fireDates,
      request.body,
    );
    if (ok) {
      appliedRequests.set(habitId, JSON.stringify(request));
    }
  };

  const applyPlan = async () => {
    const isGranted = (await reminders.getPermissionStatus()) === 'granted';
    const plan = isGranted
      ? getReminderPlan(database, clock.getNow(), clock.getTimeZone())
      : [];
    const requests = getRequests(services, plan);
    if (!hasCancelledAll) {
      await reminders.cancelAll();
      hasCancelledAll = true;
    }
    // Cancelling comes first, so that the pending count stays within its limit.
    for (const [habitId, appliedRequest] of [...appliedRequests]) {
      if (appliedRequest !== JSON.stringify(requests.get(habitId))) {
        await cancelHabit(habitId);
      }
    }
    for (const [habitId, request] of requests) {
      if (!appliedRequests.has(habitId)) {
        await scheduleHabit(habitId, request).catch(logFailure);
      }
    }
    await reminders.dismissDelivered(
      plan.filter(({ isDueToday }) => isDueToday).map(({ habit }) => habit.id),
    );
  };

  const syncReminders = () => {
    queue = queue.then(applyPlan).catch(logFailure);
    return queue;
  };
  return syncReminders;
};
