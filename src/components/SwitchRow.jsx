import { Pressable, Switch, View } from 'react-native';
import { sharedStyles } from '../constants/styles';
import { useAppearance } from '../context/AppearanceProvider';
import ListRow from './ListRow';

/** A ListRow that is one large switch. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const { colors } = useAppearance();
  return (
    <Pressable
      role="switch"
      aria-label={rowProps.label}
      aria-checked={isOn}
      accessibilityHint={rowProps.detail}
      onPress={() => onChange(!isOn)}
      className="active:opacity-60"
    >
      <ListRow {...rowProps}>
        <View aria-hidden style={sharedStyles.untouchable}>
          <Switch
            value={isOn}
            thumbColor="white"
            trackColor={{ false: colors.outline, true: colors.accent }}
            ios_backgroundColor={colors.outline}
          />
        </View>
      </ListRow>
    </Pressable>
  );
};

export default SwitchRow;
