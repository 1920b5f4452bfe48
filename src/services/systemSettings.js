import { Linking } from 'react-native';

export const open = () => Linking.openSettings();
