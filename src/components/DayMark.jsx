import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from './Icon';

// Each mark has its own shape, so none depends on colour alone.
const MARKS = {
  done: { className: 'bg-accent', icon: faCheck, tone: 'onAccent' },
  partial: { className: 'border-2 border-accent' },
  missed: { className: 'border-2 border-outline' },
  pending: { className: 'border border-dashed border-outline bg-muted' },
  rest: { className: 'bg-card', icon: faMinus, tone: 'outline' },
  dayOff: { className: 'bg-water-tint', icon: faMoon, tone: 'water' },
};

/** `mark` is a result of `getDayMark`. */
const DayMark = ({ mark, size = 22 }) => {
  const { className, icon, tone } = MARKS[mark];
  return (
    <View
      className={`items-center justify-center overflow-hidden rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      {mark === 'partial' && (
        <View className="absolute inset-x-0 bottom-0 h-1/2 bg-accent" />
      )}
      {icon && <Icon icon={icon} size={size / 2} tone={tone} />}
    </View>
  );
};

export default memo(DayMark);
