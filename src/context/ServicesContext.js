import { createContext, useContext } from 'react';

/** The entry point's services, plus `database` below DatabaseProvider. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
