import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from './AppText';
import Button from './Button';
import Screen from './Screen';
import { useConfirmation } from './useConfirmation';

/**
 * A form with a Save button that asks before it discards changes. `editor`
 * comes from `useEditor`. When it finishes, `createExitAction()` is dispatched.
 */
const EditorScreen = ({
  title,
  editor,
  createExitAction = CommonActions.goBack,
  saveTestID,
  onSave,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();
  const { form, isFinished } = editor;
  const { isDirty, isSubmitted, errors } = form.formState;

  usePreventRemove(isDirty && !isFinished, ({ data }) => {
    Keyboard.dismiss();
    requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(createExitAction());
    }
  }, [isFinished, navigation, createExitAction]);

  // An error can depend on several fields, so any change revalidates all.
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    const subscription = form.watch(() => form.trigger());
    return () => subscription.unsubscribe();
  }, [form, isSubmitted]);

  return (
    <Screen
      title={title}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <AppText
              variant="caption"
              tone="danger"
              className="pb-1 text-center"
            >
              {t('form.hasErrors')}
            </AppText>
          )}
          <Button
            testID={saveTestID}
            label={t('common.save')}
            onPress={() => editor.submitForm(onSave)}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      {confirmationDialog}
    </Screen>
  );
};

export default EditorScreen;
