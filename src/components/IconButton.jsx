import { Pressable } from 'react-native';
import Icon from './Icon';

const IconButton = ({
  icon,
  label,
  size,
  tone = 'primary',
  className = 'bg-muted',
  disabled = false,
  ...props
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    className={`h-12 w-12 items-center justify-center rounded-full active:opacity-70 ${className} ${disabled ? 'opacity-40' : ''}`}
    {...props}
  >
    <Icon icon={icon} size={size} tone={tone} />
  </Pressable>
);

export default IconButton;
