import { Text } from 'react-native';
import { HABIT_ICONS } from '../constants/habitIcons';

/** `icon` is a key of HABIT_ICONS. It is a picture, so it ignores text size. */
const Emoji = ({ icon, size }) => (
  <Text
    aria-hidden
    allowFontScaling={false}
    className="text-primary"
    style={{ fontSize: size }}
  >
    {HABIT_ICONS[icon]}
  </Text>
);

export default Emoji;
