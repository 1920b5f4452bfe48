import HapticFeedback, {
  HapticFeedbackTypes,
} from 'react-native-haptic-feedback';
import * as haptics from '../../src/services/haptics';

jest.mock('react-native-haptic-feedback', () => {
  require('react-native').NativeModules.RNHapticFeedback = {};
  return {
    ...jest.requireActual('react-native-haptic-feedback'),
    trigger: jest.fn(),
  };
});

test.each([
  'increment',
  'complete',
  'undo',
  'bloom',
  'milestone',
  'graduation',
])('maps %s to a feedback type that the library defines', name => {
  haptics.trigger(name);

  const [feedbackType] = HapticFeedback.trigger.mock.lastCall;
  expect(Object.values(HapticFeedbackTypes)).toContain(feedbackType);
});
