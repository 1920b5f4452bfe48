import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { getSettings } from '../queries/settings';

/** Returns `playFeedback(name)`: a sound and a haptic, unless switched off. */
export const useFeedback = () => {
  const { database, sound, haptics } = useServices();
  return useCallback(
    name => {
      if (getSettings(database).soundEnabled) {
        sound.play(name);
        haptics.trigger(name);
      }
    },
    [database, sound, haptics],
  );
};
