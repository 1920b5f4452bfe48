import { useTranslation } from 'react-i18next';
import { completeFirstRun } from '../../commands/installation';
import NewPinEntry from '../../components/NewPinEntry';
import Screen from '../../components/Screen';
import { useBiometricSupport } from '../../hooks/useBiometricSupport';
import { useCommand } from '../../hooks/useCommand';
import StepHeader from './components/StepHeader';

const FirstPin = ({ navigation, route, onFinish }) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const supportsBiometrics = useBiometricSupport();

  const savePin = async pin => {
    const { ok } = await runCommand(completeFirstRun, {
      child: route.params.child,
      pin,
    });
    if (!ok) {
      return;
    }
    if (supportsBiometrics) {
      navigation.reset({ routes: [{ name: 'BiometricOffer' }] });
    } else {
      onFinish();
    }
  };

  return (
    <Screen header={<StepHeader step={2} />}>
      <NewPinEntry title={t('pin.chooseTitle')} onSubmit={savePin} />
    </Screen>
  );
};

export default FirstPin;
