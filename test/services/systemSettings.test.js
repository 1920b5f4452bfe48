import { Linking } from 'react-native';
import * as systemSettings from '../../src/services/systemSettings';

test('opens the system settings', async () => {
  await systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
