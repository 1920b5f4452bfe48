import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when the system's text size calls for stacked layouts. */
export const useLargeText = () =>
  useWindowDimensions().fontScale > LARGE_FONT_SCALE;
