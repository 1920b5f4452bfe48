import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

/** Returns `query(database, ...args)`, read again after each commit. */
export const useLiveQuery = (query, ...args) => {
  const { database } = useServices();
  const commitCount = useSyncExternalStore(
    database.subscribe,
    database.getCommitCount,
  );
  return useMemo(
    () => query(database, ...args),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- commitCount stands for the stored data
    [database, query, commitCount, ...args],
  );
};
