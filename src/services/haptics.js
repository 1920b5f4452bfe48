import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  increment: 'impactLight',
  complete: 'impactMedium',
  undo: 'soft',
  bloom: 'notificationSuccess',
  milestone: 'notificationSuccess',
  graduation: 'notificationSuccess',
};

export const trigger = name => HapticFeedback.trigger(FEEDBACK_TYPES[name]);
