import { createContext, useContext, useState } from 'react';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { getChildSelection } from '../queries/children';

const ManagedChildContext = createContext(null);

/** Returns `{ profiles, child, selectChild }`, shared by the parent screens. */
export const useManagedChild = () => useContext(ManagedChildContext);

const ManagedChildProvider = ({ children }) => {
  const [childId, selectChild] = useState(null);
  const selection = useLiveQuery(getChildSelection, childId);

  return (
    <ManagedChildContext value={{ ...selection, selectChild }}>
      {children}
    </ManagedChildContext>
  );
};

export default ManagedChildProvider;
