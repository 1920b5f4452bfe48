export const FREE_ENTITLEMENT = {
  isPro: false,
  inTrial: false,
  expiresAt: null,
};

/** Expires two days after the default fake clock's time. */
export const PRO_ENTITLEMENT = {
  isPro: true,
  inTrial: false,
  expiresAt: '2027-01-10T08:00:00.000Z',
};

export const WRONG_PIN = '9999';
export const NEW_PIN = '0507';

export const createChildDraft = (name = 'Ben') => ({
  name,
  avatarColor: 'teal',
  avatarAnimal: 'owl',
});

/** Returns `seedHabit` options with the titles "Habit 1", "Habit 2" and so on. */
export const listActiveHabits = habitCount =>
  Array.from({ length: habitCount }, (_, index) => ({
    title: `Habit ${index + 1}`,
  }));
