import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCircleHalfStroke } from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import { faGlobe } from '@fortawesome/free-solid-svg-icons/faGlobe';
import { faVolumeLow } from '@fortawesome/free-solid-svg-icons/faVolumeLow';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { updateSettings } from '../../../commands/settings';
import ButtonRow from '../../../components/ButtonRow';
import ListGroup from '../../../components/ListGroup';
import SwitchRow from '../../../components/SwitchRow';
import { useLocale } from '../../../context/LocaleProvider';
import { useCommand } from '../../../hooks/useCommand';
import { LANGUAGE_NAMES } from '../../../localization/languages';

const GeneralGroup = ({ settings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const { language } = useLocale();

  return (
    <ListGroup title={t('settings.general')}>
      <SwitchRow
        icon={faBell}
        label={t('settings.reminders')}
        isOn={settings.remindersEnabled}
        onChange={remindersEnabled =>
          runCommand(updateSettings, { remindersEnabled })
        }
      />
      <SwitchRow
        icon={faVolumeLow}
        label={t('settings.sound')}
        isOn={settings.soundEnabled}
        onChange={soundEnabled => runCommand(updateSettings, { soundEnabled })}
      />
      <ButtonRow
        icon={faCircleHalfStroke}
        label={t('settings.appearance')}
        detail={t(`settings.appearances.${settings.appearance}`)}
        onPress={() => navigation.navigate('AppearanceChoice')}
      />
      <ButtonRow
        icon={faGlobe}
        label={t('settings.language')}
        detail={LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('LanguageChoice')}
      />
    </ListGroup>
  );
};

export default GeneralGroup;
