import BootSplash from 'react-native-bootsplash';
import * as splashScreen from '../../src/services/splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('hides the launch screen with a fade', async () => {
  await splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
