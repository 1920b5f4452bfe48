import nativewindPreset from 'nativewind/preset';
import { THEME_COLORS, toVariableName } from './src/constants/colors';

// `onAccent` becomes the classes `text-on-accent`, `bg-on-accent` and so on.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light)
    .map(toVariableName)
    .map(variable => [variable.slice('--'.length), `var(${variable})`]),
);

export default {
  content: ['./src/**/*.{js,jsx}'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontFamily: {
        'sans-regular': ['RedditSans-Regular'],
        'sans-medium': ['RedditSans-Medium'],
        'sans-bold': ['RedditSans-Bold'],
      },
      maxWidth: { content: '640px' },
    },
  },
};
