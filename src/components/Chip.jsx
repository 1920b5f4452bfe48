import { Pressable } from 'react-native';
import AppText from './AppText';

const Chip = ({
  label,
  picture,
  isSelected,
  role = 'radio',
  className = picture ? 'pl-2 pr-4' : 'min-w-12 px-4',
  ...props
}) => (
  <Pressable
    role={role}
    aria-label={label}
    aria-checked={isSelected}
    className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-3xl py-1 active:opacity-70 ${className} ${isSelected ? 'bg-accent' : 'bg-muted'}`}
    {...props}
  >
    {picture}
    <AppText
      variant="label"
      tone={isSelected ? 'onAccent' : 'primary'}
      className="shrink"
    >
      {label}
    </AppText>
  </Pressable>
);

export default Chip;
