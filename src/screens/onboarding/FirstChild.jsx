import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChildFields from '../../components/ChildFields';
import Screen from '../../components/Screen';
import { getDefaultAvatar } from '../../domain/avatars';
import { validateChild } from '../../domain/validation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import StepHeader from './components/StepHeader';

const FirstChild = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useValidatedForm(
    { name: '', ...getDefaultAvatar([]) },
    validateChild,
  );

  const submitForm = form.handleSubmit(child => {
    Keyboard.dismiss();
    navigation.navigate('FirstPin', { child });
  });

  return (
    <Screen
      header={<StepHeader step={1} />}
      footer={
        <Button
          testID="child-save"
          label={t('common.continue')}
          onPress={() => submitForm()}
        />
      }
    >
      <View className="gap-1">
        <AppText role="heading" variant="title">
          {t('welcome.childTitle')}
        </AppText>
        <AppText tone="secondary">{t('welcome.childMessage')}</AppText>
      </View>
      <FormProvider {...form}>
        <ChildFields />
      </FormProvider>
    </Screen>
  );
};

export default FirstChild;
