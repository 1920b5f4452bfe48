import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

/** Radio buttons for the form field `name`. An option is `{ value, label, picture }`. */
const PictureGrid = ({ name, options, columnCount, onSelect }) => {
  const { field } = useController({ name });
  // At 100, Yoga's rounding wraps the last cell on some screen densities.
  const cellStyle = { width: `${99.9 / columnCount}%` };

  const selectValue = value => {
    field.onChange(value);
    onSelect?.();
  };

  return (
    <View className="flex-row flex-wrap gap-y-1">
      {options.map(({ value, label, picture }) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={label}
          aria-checked={value === field.value}
          onPress={() => selectValue(value)}
          className={`min-h-14 items-center justify-center rounded-2xl border-2 py-1 active:opacity-70 ${value === field.value ? 'border-accent bg-accent-tint' : 'border-card bg-card'}`}
          style={cellStyle}
        >
          {picture}
        </Pressable>
      ))}
    </View>
  );
};

export default PictureGrid;
