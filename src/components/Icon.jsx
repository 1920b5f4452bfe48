import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceProvider';

/** `tone` is a colour token. */
const Icon = ({ icon, size = 18, tone = 'primary' }) => {
  const { colors } = useAppearance();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[tone]} />
    </View>
  );
};

export default memo(Icon);
