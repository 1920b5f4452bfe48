import { View } from 'react-native';
import Icon from './Icon';

const IconCircle = ({ icon }) => (
  <View className="h-24 w-24 items-center justify-center rounded-full border border-accent-edge bg-accent-tint">
    <Icon icon={icon} size={42} tone="accent" />
  </View>
);

export default IconCircle;
