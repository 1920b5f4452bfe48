import BootSplash from 'react-native-bootsplash';

export const hide = () => BootSplash.hide({ fade: true });
