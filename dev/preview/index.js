// Imported first: react-native-web measures the viewport when it loads.
import './frame';
import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import App from '../../src/App';
import ControlPanel from './components/ControlPanel';
import { restoreModes } from './modes';
import { consumeRequestedScenario } from './scenarios';
import { createPreviewServices } from './services';
import { clearStorage } from './storage';

const startPreview = async () => {
  const scenario = consumeRequestedScenario();
  if (scenario) {
    clearStorage();
  }
  const services = await createPreviewServices();
  restoreModes(services);
  await scenario?.load(services);

  createRoot(document.getElementById('panel')).render(
    <ControlPanel services={services} />,
  );

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    initialProps: { services },
    rootTag: document.getElementById('app'),
  });
};

startPreview().catch(error => {
  console.error(error);
  document.getElementById('status').textContent =
    `The preview could not start: ${error.message}`;
});
