import { Platform } from 'react-native';
import Sound from 'react-native-sound';

// A player ignores play() while it is playing, so each call gets its own.
const play = name => {
  const player = new Sound(`${name}.wav`, Sound.MAIN_BUNDLE, error => {
    if (error) {
      console.error(`Failed to load sound ${name}.wav`, error);
      return;
    }
    player.play(() => player.release());
  });
};

export const createSound = () => {
  // Ambient obeys the iOS silent switch. On Android it selects the notification
  // stream, which silent and vibrate modes mute.
  // Android needs mixWithOthers to leave other audio playing. On iOS, Ambient
  // already mixes, and the flag adds a Bluetooth option meant for recording.
  const mixWithOthers = Platform.OS === 'android';
  Sound.setCategory('Ambient', mixWithOthers);
  return { play };
};
