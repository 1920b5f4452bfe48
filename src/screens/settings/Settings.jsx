import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import { version } from '../../../package.json';
import { deleteAllData } from '../../commands/installation';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import DeleteButton from '../../components/DeleteButton';
import ListGroup from '../../components/ListGroup';
import TabScreen from '../../components/TabScreen';
import { useCommand } from '../../hooks/useCommand';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getSettings } from '../../queries/settings';
import GeneralGroup from './components/GeneralGroup';
import LockGroup from './components/LockGroup';
import SubscriptionGroup from './components/SubscriptionGroup';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const settings = useLiveQuery(getSettings);

  return (
    <TabScreen title={t('settings.title')}>
      <GeneralGroup settings={settings} />
      <LockGroup settings={settings} />
      <SubscriptionGroup />
      <ListGroup title={t('settings.data')}>
        <ButtonRow
          icon={faShieldHalved}
          label={t('privacy.title')}
          detail={t('settings.deviceOnly')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
      <DeleteButton
        label={t('settings.deleteAll')}
        title={t('settings.deleteAllTitle')}
        message={t('settings.deleteAllMessage')}
        onDelete={() => runCommand(deleteAllData)}
      />
      <AppText variant="caption" tone="secondary" className="text-center">
        {t('settings.version', { version })}
      </AppText>
    </TabScreen>
  );
};

export default Settings;
