import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { Pressable, View } from 'react-native';
import Icon from './Icon';
import ListRow from './ListRow';

const RadioRow = ({ isSelected, onPress, children, ...rowProps }) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    className="active:opacity-60"
  >
    <ListRow {...rowProps}>
      {children}
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? 'border-accent bg-accent' : 'border-outline'}`}
      >
        {isSelected && <Icon icon={faCheck} size={12} tone="onAccent" />}
      </View>
    </ListRow>
  </Pressable>
);

export default RadioRow;
