import NetInfo from '@react-native-community/netinfo';

const isConnected = async () => {
  const state = await NetInfo.fetch();
  // state.isConnected is null while the connection type is unknown.
  return state.isConnected !== false;
};

export const createConnectivity = () => {
  // By default NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { isConnected };
};
