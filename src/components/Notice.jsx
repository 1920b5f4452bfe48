import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

const BACKGROUND_CLASSES = {
  accent: 'bg-accent-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
  water: 'bg-water-tint',
};

/** A tinted message. `children` are its buttons. */
const Notice = ({ icon, text, tone = 'accent', children }) => (
  <View className={`rounded-2xl ${BACKGROUND_CLASSES[tone]}`}>
    <View
      className={`flex-row items-center gap-3 px-4 pt-4 ${children ? '' : 'pb-4'}`}
    >
      <Icon icon={icon} tone={tone} />
      <AppText variant="caption" className="flex-1">
        {text}
      </AppText>
    </View>
    {children && (
      <View className="flex-row flex-wrap justify-end">{children}</View>
    )}
  </View>
);

export default Notice;
