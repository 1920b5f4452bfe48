import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns `showSnackbar({ text, isError })`. */
export const useSnackbar = () => useContext(SnackbarContext);
