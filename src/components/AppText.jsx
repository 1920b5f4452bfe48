import { Text } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-sans-bold text-[26px] leading-[32px]',
  heading: 'font-sans-bold text-[20px] leading-[26px]',
  strong: 'font-sans-bold text-[16px] leading-[22px]',
  medium: 'font-sans-medium text-[16px] leading-[22px]',
  body: 'font-sans-regular text-[16px] leading-[24px]',
  label: 'font-sans-bold text-[14px] leading-[20px]',
  caption: 'font-sans-medium text-[14px] leading-[20px]',
  small: 'font-sans-medium text-[12px] leading-[16px]',
};

// Headings are large already; at 200% one word would not fit a narrow phone.
const MAX_FONT_SCALES = { title: 1.4, heading: 1.6 };

const TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  danger: 'text-danger',
  warning: 'text-warning',
  water: 'text-water',
};

const AppText = ({
  variant = 'body',
  tone = 'primary',
  className = '',
  ...props
}) => (
  <Text
    className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
    {...props}
  />
);

export default AppText;
