import { memo } from 'react';
import { View } from 'react-native';
import { AVATAR_FILLS } from '../constants/colors';
import { ANIMAL_IMAGES } from '../constants/images';

const Avatar = ({ color, animal, size }) => {
  const Animal = ANIMAL_IMAGES[animal];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: AVATAR_FILLS[color],
      }}
    >
      <Animal width={size * 0.86} height={size * 0.86} />
    </View>
  );
};

export default memo(Avatar);
