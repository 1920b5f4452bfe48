import { View } from 'react-native';
import Emoji from './Emoji';

const EmojiSquare = ({ icon }) => (
  <View className="h-12 w-12 items-center justify-center rounded-[14px] bg-accent-tint">
    <Emoji icon={icon} size={26} />
  </View>
);

export default EmojiSquare;
