import { TextInput } from 'react-native';

/** A change of text confirms that time (HH:mm); a blur event cancels. */
const FakeTimePicker = ({ value, title, onConfirm, onCancel }) => (
  <TextInput
    testID="time-picker"
    accessibilityLabel={title}
    value={value}
    onChangeText={onConfirm}
    onBlur={() => onCancel()}
  />
);

export default FakeTimePicker;
