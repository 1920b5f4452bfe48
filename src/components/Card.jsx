import { View } from 'react-native';
import { sharedStyles } from '../constants/styles';

const Card = ({ className = 'gap-4 p-4', children }) => (
  <View
    className={`rounded-[20px] bg-card ${className}`}
    style={sharedStyles.cardShadow}
  >
    {children}
  </View>
);

export default Card;
