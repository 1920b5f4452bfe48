import { useLayoutEffect, useState } from 'react';
import { openDatabase } from '../db/database';
import { ServicesContext, useServices } from './ServicesContext';

/** Adds the open database to the services. A failure reaches the error boundary. */
const DatabaseProvider = ({ children }) => {
  const entryServices = useServices();
  const [services, setServices] = useState(null);

  useLayoutEffect(() => {
    const database = openDatabase(entryServices.openDriver);
    setServices({ ...entryServices, database });
    return database.close;
  }, [entryServices]);

  return (
    services && <ServicesContext value={services}>{children}</ServicesContext>
  );
};

export default DatabaseProvider;
