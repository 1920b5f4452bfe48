import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './components/ErrorBoundary';
import SnackbarProvider from './components/SnackbarProvider';
import ClockProvider from './context/ClockProvider';
import DatabaseProvider from './context/DatabaseProvider';
import ParentLockProvider from './context/ParentLockProvider';
import PreferencesProvider from './context/PreferencesProvider';
import { ServicesContext } from './context/ServicesContext';
import ErrorScreen from './screens/error/ErrorScreen';
import RootNavigator from './stacks/RootNavigator';

/** `services` is described in docs/services.md. */
const App = ({ services }) => (
  <ServicesContext value={services}>
    <SafeAreaProvider>
      <ErrorBoundary Fallback={ErrorScreen}>
        <DatabaseProvider>
          <PreferencesProvider>
            <SnackbarProvider>
              <ClockProvider>
                <ParentLockProvider>
                  <RootNavigator />
                </ParentLockProvider>
              </ClockProvider>
            </SnackbarProvider>
          </PreferencesProvider>
        </DatabaseProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  </ServicesContext>
);

export default App;
