import { StyleSheet } from 'react-native';

/** Shared styles for what classes cannot express or do not reach. */
export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  touchableChildren: { pointerEvents: 'box-none' },
  cardShadow: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.07)' },
  floatingShadow: { boxShadow: '0 6px 18px rgba(17, 24, 39, 0.18)' },
});
