import { defineTable } from './table';

const ROW_ID = 1;

const table = defineTable('entitlement', { booleans: ['isPro', 'inTrial'] });

/** Returns null until the store has answered once. */
export const selectEntitlement = database =>
  table.select(database, 'SELECT * FROM entitlement')[0] ?? null;

export const replaceEntitlementRow = (database, entitlement) =>
  table.replace(database, { id: ROW_ID, ...entitlement });
