import {
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { openScreen, SCREEN_NAMES } from '../support/screenPaths';

const CONTROL_ROLE = /^(button|checkbox|radio|switch|tab)$/;
const NON_BLANK = /\S/;

// Controls are found by their handlers, so that one without a role is found too.
const findWithHandler = (...handlerNames) =>
  screen.UNSAFE_root.findAll(
    element =>
      typeof element.type === 'string' &&
      handlerNames.some(handlerName => element.props[handlerName]) &&
      !isHiddenFromAccessibility(element),
  );

const findTouchables = () => findWithHandler('onResponderRelease', 'onPress');

test.each(SCREEN_NAMES)(
  '%s: every control has a role and a name',
  async screenName => {
    await openScreen(screenName);

    expect.hasAssertions();
    for (const touchable of findTouchables()) {
      expect(touchable).toHaveProp('role', expect.stringMatching(CONTROL_ROLE));
      expect(touchable).toHaveAccessibleName(NON_BLANK);
    }
    // A text input gets its role from the platform.
    for (const textInput of findWithHandler('onChangeText')) {
      expect(textInput).toHaveProp(
        'aria-label',
        expect.stringMatching(NON_BLANK),
      );
    }
  },
);

// React Native maps this role to no iOS trait, so VoiceOver reads plain text.
test('no control has the tab role on iOS', async () => {
  await openScreen('Dashboard');

  const tabs = screen.queryAllByRole('tab');
  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([]);
});
