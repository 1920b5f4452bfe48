import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import IllustratedMessage from '../../components/IllustratedMessage';
import Plant from '../../components/Plant';
import Screen from '../../components/Screen';
import AppearanceProvider from '../../context/AppearanceProvider';
import LocaleProvider from '../../context/LocaleProvider';
import { useServices } from '../../context/ServicesContext';

/** Shown in place of the whole app, so it depends on no stored setting. */
const ErrorScreen = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const { splashScreen } = useServices();

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <AppearanceProvider>
      <LocaleProvider>
        <Screen
          header={null}
          footer={<Button label={t('common.retry')} onPress={onRetry} />}
        >
          <IllustratedMessage
            picture={
              <Plant
                species="apple"
                stage="tree"
                state="drooping"
                width={160}
              />
            }
            title={t('failure.title')}
            message={t([
              `failure.causes.${error.code}`,
              'failure.causes.other',
            ])}
          />
        </Screen>
      </LocaleProvider>
    </AppearanceProvider>
  );
};

export default ErrorScreen;
