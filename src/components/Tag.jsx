import { View } from 'react-native';
import AppText from './AppText';

const BACKGROUND_CLASSES = {
  secondary: 'bg-muted',
  accent: 'bg-accent-tint',
  warning: 'bg-warning-tint',
};

const Tag = ({ label, tone = 'secondary' }) => (
  <View className={`rounded-full px-2.5 py-1 ${BACKGROUND_CLASSES[tone]}`}>
    <AppText variant="small" tone={tone}>
      {label}
    </AppText>
  </View>
);

export default Tag;
