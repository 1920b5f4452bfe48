import { View } from 'react-native';
import AppText from './AppText';
import FieldError from './FieldError';

const Field = ({ label, error, children }) => (
  <View className="gap-2">
    <AppText variant="label" tone="secondary">
      {label}
    </AppText>
    {children}
    <FieldError message={error} />
  </View>
);

export default Field;
