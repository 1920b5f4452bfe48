export const createFakeConnectivity = () => {
  let isConnected = true;

  return {
    isConnected: async () => isConnected,

    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
    },
  };
};
