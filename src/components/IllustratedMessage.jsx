import { View } from 'react-native';
import AppText from './AppText';

/** A centred picture, heading and text. `children` follow them. */
const IllustratedMessage = ({ picture, title, message, children }) => (
  <View className="w-full max-w-md grow items-center justify-center gap-3 self-center px-2 py-4">
    {picture}
    <AppText role="heading" variant="title" className="pt-2 text-center">
      {title}
    </AppText>
    <AppText tone="secondary" className="text-center">
      {message}
    </AppText>
    {children && <View className="gap-3 self-stretch pt-2">{children}</View>}
  </View>
);

export default IllustratedMessage;
