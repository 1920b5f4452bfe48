import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Chip from './Chip';
import Field from './Field';

const toggleItem = (items, item) =>
  items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];

/**
 * Chips for the form field `name`. An option is `{ value, ...chipProps }`.
 * With `isMultiple`, the field holds an array of values.
 */
const ChoiceField = ({ name, label, options, isMultiple = false }) => {
  const { field, fieldState } = useController({ name });
  const selectedValues = isMultiple ? field.value : [field.value];

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            onPress={() =>
              field.onChange(
                isMultiple ? toggleItem(selectedValues, value) : value,
              )
            }
            {...chipProps}
          />
        ))}
      </View>
    </Field>
  );
};

export default ChoiceField;
