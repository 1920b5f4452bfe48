import { View } from 'react-native';
import { ROUTINE_IMAGES } from '../constants/images';

const RoutinePicture = ({ routine, size }) => {
  const Picture = ROUTINE_IMAGES[routine];
  return (
    <View aria-hidden>
      <Picture width={size} height={size} />
    </View>
  );
};

export default RoutinePicture;
