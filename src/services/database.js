import { open } from '@op-engineering/op-sqlite';

// Relative to Library/ on iOS, where AppDelegate.swift excludes this directory
// from backup, and to the app's database directory on Android.
const DATABASE_DIRECTORY = 'Database';

export const openDriver = () => {
  const connection = open({
    name: 'tendling.db',
    location: DATABASE_DIRECTORY,
  });

  return {
    execute: (sql, params = []) => connection.executeSync(sql, params).rows,
    close: () => connection.close(),
  };
};
