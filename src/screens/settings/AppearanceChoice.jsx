import { useTranslation } from 'react-i18next';
import Screen from '../../components/Screen';
import SettingOptions from './components/SettingOptions';

const APPEARANCES = ['system', 'light', 'dark'];

const AppearanceChoice = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.appearance')}>
      <SettingOptions
        name="appearance"
        options={APPEARANCES.map(value => ({
          value,
          label: t(`settings.appearances.${value}`),
        }))}
      />
    </Screen>
  );
};

export default AppearanceChoice;
