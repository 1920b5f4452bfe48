// Must be first: uuid and bcryptjs need crypto.getRandomValues.
import 'react-native-get-random-values';
import '../global.css';
import { createDeviceServices } from '../src/services';
import { registerApp } from '../src/services/registerApp';
import { createFakeBilling } from './fakes/billing';

registerApp({ ...createDeviceServices(), billing: createFakeBilling() });
