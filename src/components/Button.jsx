import { ActivityIndicator, Pressable } from 'react-native';
import { useAppearance } from '../context/AppearanceProvider';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { background: 'bg-accent', tone: 'onAccent' },
  tinted: {
    background: 'border border-accent-edge bg-accent-tint',
    tone: 'accent',
  },
  ghost: { background: '', tone: 'accent' },
  danger: { background: 'bg-danger-tint', tone: 'danger' },
};

const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  ...props
}) => {
  const { colors } = useAppearance();
  const { background, tone } = VARIANTS[variant];
  const size = isCompact ? 'min-h-12 px-4' : 'min-h-14 px-6';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-[28px] py-2 active:opacity-70 ${size} ${background} ${disabled ? 'opacity-50' : ''}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <AppText
        variant={isCompact ? 'label' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
};

export default Button;
