import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';

const PaywallHeader = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="w-full max-w-content flex-row items-center gap-3 self-center px-4 py-2">
      <AppText role="heading" variant="title" className="flex-1">
        {t('plan.name')}
      </AppText>
      <IconButton
        icon={faXmark}
        label={t('common.close')}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
};

export default PaywallHeader;
