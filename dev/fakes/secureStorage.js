/** An in-memory keychain. `onChange` receives each new `pinHash`, or null. */
export const createFakeSecureStorage = ({ pinHash = null, onChange } = {}) => {
  let storedPinHash = pinHash;

  const setPinHash = async nextPinHash => {
    storedPinHash = nextPinHash;
    onChange?.(storedPinHash);
  };

  return {
    getPinHash: async () => storedPinHash,
    setPinHash,
    deletePinHash: () => setPinHash(null),
  };
};
