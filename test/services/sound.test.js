import { setImmediate as flushPromises } from 'node:timers/promises';

// Runs react-native-sound's real JavaScript on a fake native module.
const loadSound = platform => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  NativeModules.RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({ MainBundlePath: '/Tendling.app' }),
    setCategory: jest.fn(),
    prepare: jest.fn((_path, _key, _options, callback) =>
      queueMicrotask(() => callback(null)),
    ),
    play: jest.fn(),
    release: jest.fn(),
  };
  return {
    sound: require('../../src/services/sound').createSound(),
    nativeModule: NativeModules.RNSound,
  };
};

test.each([
  ['android', true],
  ['ios', false],
])(
  'sets the Ambient category on %s with mixWithOthers %s',
  (platform, expected) => {
    const { nativeModule } = loadSound(platform);

    expect(nativeModule.setCategory).toHaveBeenCalledWith('Ambient', expected);
  },
);

test.each([
  ['android', 'bloom'],
  ['ios', '/Tendling.app/bloom.wav'],
])('loads the bundled file on %s as %s', (platform, expectedPath) => {
  const { sound, nativeModule } = loadSound(platform);

  sound.play('bloom');

  expect(nativeModule.prepare.mock.lastCall[0]).toBe(expectedPath);
});

test('plays overlapping calls on separate players', async () => {
  const { sound, nativeModule } = loadSound('android');

  sound.play('increment');
  sound.play('increment');
  await flushPromises();

  expect(nativeModule.play.mock.calls.map(([key]) => key)).toEqual([0, 1]);
});

test('releases the player when playback ends', async () => {
  const { sound, nativeModule } = loadSound('ios');
  sound.play('complete');
  await flushPromises();
  const [key, onEnd] = nativeModule.play.mock.lastCall;

  onEnd(true);

  expect(nativeModule.release).toHaveBeenCalledWith(key);
});

test('logs a load error instead of playing', () => {
  const { sound, nativeModule } = loadSound('ios');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  nativeModule.prepare.mockImplementation((_path, _key, _options, callback) =>
    callback({ message: 'resource not found' }),
  );

  sound.play('complete');

  expect(console.error).toHaveBeenCalledTimes(1);
  expect(nativeModule.play).not.toHaveBeenCalled();
});
