import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import IllustratedMessage from '../../components/IllustratedMessage';
import WelcomeScene from './components/WelcomeScene';

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView bounces={false} contentContainerClassName="grow">
      <WelcomeScene />
      <View
        className="-mt-8 rounded-t-[32px] bg-page px-4 pt-1"
        style={{ paddingBottom: insets.bottom }}
      >
        <IllustratedMessage
          title={t('welcome.title')}
          message={t('welcome.message')}
        >
          <Button
            testID="welcome-continue"
            label={t('welcome.start')}
            onPress={() => navigation.navigate('FirstChild')}
          />
          <AppText variant="caption" tone="secondary" className="text-center">
            {t('welcome.privacy')}
          </AppText>
        </IllustratedMessage>
      </View>
    </ScrollView>
  );
};

export default Welcome;
