import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ManagedChildProvider from '../context/ManagedChildProvider';
import ChildEditor from '../screens/children/ChildEditor';
import ExceptionEditor from '../screens/daysOff/ExceptionEditor';
import ExceptionList from '../screens/daysOff/ExceptionList';
import AddHabit from '../screens/habits/AddHabit';
import HabitEditor from '../screens/habits/HabitEditor';
import HabitOrder from '../screens/habits/HabitOrder';
import TemplateLibrary from '../screens/habits/TemplateLibrary';
import MonthlyHistory from '../screens/insights/MonthlyHistory';
import Paywall from '../screens/paywall/Paywall';
import AppearanceChoice from '../screens/settings/AppearanceChoice';
import BiometricSetup from '../screens/settings/BiometricSetup';
import ChangePin from '../screens/settings/ChangePin';
import LanguageChoice from '../screens/settings/LanguageChoice';
import Privacy from '../screens/settings/Privacy';
import RecoveryCode from '../screens/settings/RecoveryCode';
import ParentTabs from './ParentTabs';

const Stack = createNativeStackNavigator();

const ParentStack = () => (
  <ManagedChildProvider>
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ParentTabs" component={ParentTabs} />
      <Stack.Screen name="AddHabit" component={AddHabit} />
      <Stack.Screen name="TemplateLibrary" component={TemplateLibrary} />
      <Stack.Screen name="HabitEditor" component={HabitEditor} />
      <Stack.Screen name="HabitOrder" component={HabitOrder} />
      <Stack.Screen name="ExceptionList" component={ExceptionList} />
      <Stack.Screen name="ExceptionEditor" component={ExceptionEditor} />
      <Stack.Screen name="MonthlyHistory" component={MonthlyHistory} />
      <Stack.Screen name="ChildEditor" component={ChildEditor} />
      <Stack.Screen name="BiometricSetup" component={BiometricSetup} />
      <Stack.Screen name="ChangePin" component={ChangePin} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCode} />
      <Stack.Screen name="AppearanceChoice" component={AppearanceChoice} />
      <Stack.Screen name="LanguageChoice" component={LanguageChoice} />
      <Stack.Screen name="Privacy" component={Privacy} />
      <Stack.Screen
        name="Paywall"
        component={Paywall}
        options={{ animation: 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  </ManagedChildProvider>
);

export default ParentStack;
