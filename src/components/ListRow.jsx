import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';

/** An `icon` or `picture`, two lines of text, and `children` at the end. */
const ListRow = ({
  icon,
  picture,
  label,
  detail,
  isDestructive = false,
  children,
}) => (
  <View className="min-h-14 flex-row items-center gap-3 py-3">
    {icon && (
      <View
        className={`h-9 w-9 items-center justify-center rounded-xl ${isDestructive ? 'bg-danger-tint' : 'bg-accent-tint'}`}
      >
        <Icon
          icon={icon}
          size={16}
          tone={isDestructive ? 'danger' : 'accent'}
        />
      </View>
    )}
    {picture}
    <View className="flex-1">
      <AppText variant="medium" tone={isDestructive ? 'danger' : 'primary'}>
        {label}
      </AppText>
      {detail && (
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default ListRow;
