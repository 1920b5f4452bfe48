import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { sharedStyles } from '../constants/styles';
import Page from './Page';
import ScreenHeader from './ScreenHeader';

/** A header, scrolling content, and a `footer` that stays above the keyboard. */
const Screen = ({
  title,
  header = <ScreenHeader title={title} />,
  footer,
  gradientTokens,
  children,
}) => (
  <Page gradientTokens={gradientTokens}>
    {/* Edge-to-edge Android does not resize the window, so it needs padding too. */}
    <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
      {header}
      <ScrollView
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
      >
        <View className="w-full max-w-content grow gap-4 self-center px-4 pb-4 pt-2">
          {children}
        </View>
      </ScrollView>
      {footer && (
        <View className="w-full max-w-content gap-1 self-center px-4 py-3">
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  </Page>
);

export default Screen;
