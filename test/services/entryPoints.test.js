jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: {},
  onForegroundEvent: jest.fn(),
  onBackgroundEvent: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-sound', () => ({ setCategory: jest.fn() }));
jest.mock('../../global.css', () => ({}));
jest.mock('../../src/App', () => 'App');
jest.mock('../../dev/fakes/billing', () => ({
  createFakeBilling: () => 'fakeBilling',
}));

/** Returns the services that the entry point passes to App. */
const loadEntryPoint = (entryPath, platform = 'android') => {
  jest.resetModules();
  const { AppRegistry, Platform } = require('react-native');
  Platform.OS = platform;
  jest.spyOn(AppRegistry, 'registerComponent');

  require(`../../${entryPath}`);

  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  return getRootComponent()().props.services;
};

test.each(['index.js', 'dev/index.js'])(
  '%s registers the background handler before the app mounts',
  entryPath => {
    loadEntryPoint(entryPath);

    expect(
      require('@notifee/react-native').onBackgroundEvent,
    ).toHaveBeenCalledTimes(1);
  },
);

test('index.js passes the release billing adapter', async () => {
  const { billing } = loadEntryPoint('index.js');

  await expect(billing.getOffers()).rejects.toMatchObject({
    code: 'storeNotConnected',
  });
});

test('dev/index.js passes the fake billing', () => {
  expect(loadEntryPoint('dev/index.js').billing).toBe('fakeBilling');
});

test.each([
  ['android', 'AndroidTimePicker'],
  ['ios', 'IosTimePicker'],
])('the TimePicker on %s is %s', (platform, expectedName) => {
  expect(loadEntryPoint('index.js', platform).TimePicker.name).toBe(
    expectedName,
  );
});
