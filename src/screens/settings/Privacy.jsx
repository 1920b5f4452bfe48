import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';

const SECTIONS = ['collection', 'storage', 'lock', 'purchases', 'deletion'];

const Privacy = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {SECTIONS.map(section => (
        <Card key={section} className="gap-1 p-4">
          <AppText role="heading" variant="strong">
            {t(`privacy.sections.${section}.title`)}
          </AppText>
          <AppText tone="secondary">
            {t(`privacy.sections.${section}.text`)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
};

export default Privacy;
