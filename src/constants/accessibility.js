import { Platform } from 'react-native';

// React Native maps 'tab' to no iOS trait, so VoiceOver would read plain text.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
