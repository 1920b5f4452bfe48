import { Pressable } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

const ActionButton = ({ icon, label, onPress }) => (
  <Pressable
    role="button"
    onPress={onPress}
    className="min-h-14 max-w-full grow items-center justify-center gap-1 rounded-2xl border border-accent-edge bg-accent-tint px-1 py-2 active:opacity-70"
  >
    <Icon icon={icon} size={16} tone="accent" />
    <AppText variant="small" tone="accent" className="text-center">
      {label}
    </AppText>
  </Pressable>
);

export default ActionButton;
