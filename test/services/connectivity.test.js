jest.useFakeTimers();

// Runs NetInfo's real JavaScript. Like iOS, the native module omits isInternetReachable.
const mockNativeModule = isConnected => {
  jest.resetModules();
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected }),
  };
};

const loadConnectivity = () =>
  require('../../src/services/connectivity').createConnectivity();

beforeEach(() => {
  jest.clearAllTimers();
  global.fetch = jest.fn().mockResolvedValue({ status: 204 });
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'maps the native isConnected value %s to %s',
  async (isConnected, expected) => {
    mockNativeModule(isConnected);

    expect(await loadConnectivity().isConnected()).toBe(expected);
  },
);

test('sends no request in 10 minutes', async () => {
  mockNativeModule(true);

  await loadConnectivity().isConnected();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(global.fetch).not.toHaveBeenCalled();
});

test('NetInfo sends requests without the adapter configuration', async () => {
  mockNativeModule(true);

  await require('@react-native-community/netinfo').fetch();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(global.fetch).toHaveBeenCalled();
});
