import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { verifyRecoveryCode } from '../../../commands/recoveryCode';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/Screen';
import TextField from '../../../components/TextField';
import { validateRecoveryCode } from '../../../domain/validation';
import { useCommand } from '../../../hooks/useCommand';
import { useLockoutSeconds } from '../../../hooks/useLockoutSeconds';
import { useValidatedForm } from '../../../hooks/useValidatedForm';

const RecoveryCodeForm = ({ onVerified, onCodeLost }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const lockoutSeconds = useLockoutSeconds();
  const form = useValidatedForm({ code: '' }, validateRecoveryCode);
  // Editing clears the error. Until then a second tap would use up an attempt.
  const hasError = 'code' in form.formState.errors;

  const submitForm = form.handleSubmit(async ({ code }) => {
    const { ok, value: isVerified } = await runCommand(
      verifyRecoveryCode,
      code,
    );
    if (isVerified) {
      onVerified(code);
    } else if (ok) {
      form.setError('code', { message: t('recovery.wrongCode') });
    }
  });

  return (
    <Screen
      title={t('recovery.forgotPin')}
      footer={
        <Button
          label={
            lockoutSeconds > 0
              ? t('unlock.countdown', { count: lockoutSeconds })
              : t('common.continue')
          }
          disabled={lockoutSeconds > 0 || hasError}
          onPress={() => submitForm()}
        />
      }
    >
      <AppText tone="secondary">{t('recovery.enterMessage')}</AppText>
      <Card>
        <FormProvider {...form}>
          <TextField
            name="code"
            label={t('recovery.title')}
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </FormProvider>
      </Card>
      <Button variant="ghost" label={t('recovery.lost')} onPress={onCodeLost} />
    </Screen>
  );
};

export default RecoveryCodeForm;
