import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issueRecoveryCode } from '../../commands/recoveryCode';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconCircle from '../../components/IconCircle';
import IllustratedMessage from '../../components/IllustratedMessage';
import ParentVerification from '../../components/ParentVerification';
import Screen from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';

const RecoveryCode = ({ navigation }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const [code, setCode] = useState(undefined);

  const issueCode = async () =>
    setCode((await runCommand(issueRecoveryCode)).value);

  if (code === undefined) {
    return (
      <Screen title={t('recovery.title')}>
        <ParentVerification
          title={t('unlock.confirmTitle')}
          onVerified={issueCode}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('recovery.title')}
      footer={
        <Button
          label={t('recovery.saved')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <IllustratedMessage
        picture={<IconCircle icon={faKey} />}
        title={t('recovery.showTitle')}
        message={t('recovery.showMessage')}
      >
        <Card>
          <AppText
            testID="recovery-code"
            variant="heading"
            selectable
            aria-label={[...code].join(' ')}
            className="text-center tracking-[2px]"
          >
            {code}
          </AppText>
        </Card>
      </IllustratedMessage>
    </Screen>
  );
};

export default RecoveryCode;
