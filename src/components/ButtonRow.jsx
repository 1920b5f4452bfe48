import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { ActivityIndicator, Pressable } from 'react-native';
import { useAppearance } from '../context/AppearanceProvider';
import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that opens something. Its text is its accessible name. */
const ButtonRow = ({ onPress, isBusy = false, children, ...rowProps }) => {
  const { colors } = useAppearance();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="active:opacity-60"
    >
      <ListRow {...rowProps}>
        {children}
        {isBusy ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon icon={faChevronRight} size={13} tone="outline" />
        )}
      </ListRow>
    </Pressable>
  );
};

export default ButtonRow;
