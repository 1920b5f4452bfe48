import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sharedStyles } from '../constants/styles';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back button, followed by `title` or by `children`. */
const ScreenHeader = ({ title, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
      <IconButton
        icon={faArrowLeft}
        label={t('common.back')}
        className="bg-card"
        style={sharedStyles.cardShadow}
        onPress={() => navigation.goBack()}
      />
      {title && (
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

export default ScreenHeader;
