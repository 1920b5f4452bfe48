import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { useAppearance } from '../context/AppearanceProvider';
import Field from './Field';

// Far above every field's own limit. It only keeps a huge paste from stalling.
const MAX_INPUT_LENGTH = 500;

/** A text input for the form field `name`. */
const TextField = ({ name, label, ...inputProps }) => {
  const { colors, isDark } = useAppearance();
  const { field, fieldState } = useController({ name });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        aria-label={label}
        maxLength={MAX_INPUT_LENGTH}
        returnKeyType="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.secondary}
        className={`min-h-14 rounded-2xl border bg-card px-4 py-2 font-sans-medium text-[17px] text-primary ${fieldState.error ? 'border-danger' : 'border-outline'}`}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
