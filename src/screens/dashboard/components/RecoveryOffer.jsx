import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../../commands/settings';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useCommand } from '../../../hooks/useCommand';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { getSettings } from '../../../queries/settings';

const RecoveryOffer = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();

  if (useLiveQuery(getSettings).recoveryOfferDismissed) {
    return null;
  }
  return (
    <Notice tone="warning" icon={faKey} text={t('recovery.offer')}>
      <Button
        variant="ghost"
        isCompact
        label={t('common.notNow')}
        onPress={() =>
          runCommand(updateSettings, { recoveryOfferDismissed: true })
        }
      />
      <Button
        variant="ghost"
        isCompact
        label={t('recovery.create')}
        onPress={() => navigation.navigate('RecoveryCode')}
      />
    </Notice>
  );
};

export default RecoveryOffer;
