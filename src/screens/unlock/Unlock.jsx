import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import ParentVerification from '../../components/ParentVerification';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useParentLock } from '../../context/ParentLockProvider';

const Unlock = ({ navigation }) => {
  const { t } = useTranslation();
  const { setIsUnlocked } = useParentLock();

  return (
    <Screen
      header={
        <ScreenHeader>
          <View className="flex-1 items-end">
            <Button
              variant="ghost"
              isCompact
              label={t('recovery.forgotPin')}
              onPress={() => navigation.navigate('ForgotPin')}
            />
          </View>
        </ScreenHeader>
      }
    >
      <ParentVerification
        title={t('unlock.title')}
        onVerified={() => setIsUnlocked(true)}
      />
    </Screen>
  );
};

export default Unlock;
