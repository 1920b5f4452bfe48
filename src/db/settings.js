import { defineTable } from './table';

const ROW_ID = 1;

const table = defineTable('settings', {
  booleans: [
    'biometricEnabled',
    'recoveryOfferDismissed',
    'remindersEnabled',
    'soundEnabled',
  ],
});

/** Returns null until first run has stored the PIN. */
export const selectSettings = database =>
  table.select(database, 'SELECT * FROM settings')[0] ?? null;

export const insertSettingsRow = (database, settings) =>
  table.insert(database, { id: ROW_ID, ...settings });

export const updateSettingsRow = (database, changes) =>
  table.update(database, ROW_ID, changes);
