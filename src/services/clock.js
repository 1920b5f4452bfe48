export { getTimeZone } from 'react-native-localize';

export const getNow = () => new Date();
