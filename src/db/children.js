import { defineTable } from './table';

const table = defineTable('children');

export const insertChildRow = table.insert;
export const updateChildRow = table.update;
export const deleteChildRow = table.delete;

export const selectChildren = database =>
  table.select(database, 'SELECT * FROM children ORDER BY sortOrder');
