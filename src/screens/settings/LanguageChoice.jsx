import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import { LANGUAGE_NAMES } from '../../localization/languages';
import SettingOptions from './components/SettingOptions';

const LanguageChoice = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.language')}>
      <SettingOptions
        name="language"
        options={[
          { value: null, label: t('settings.deviceLanguage') },
          ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
            value,
            label,
          })),
        ]}
      />
    </Screen>
  );
};

export default LanguageChoice;
