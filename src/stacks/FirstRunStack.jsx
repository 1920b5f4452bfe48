import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BiometricOffer from '../screens/onboarding/BiometricOffer';
import FirstChild from '../screens/onboarding/FirstChild';
import FirstPin from '../screens/onboarding/FirstPin';
import Welcome from '../screens/onboarding/Welcome';

const Stack = createNativeStackNavigator();

const FirstRunStack = ({ onFinish }) => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Welcome" component={Welcome} />
    <Stack.Screen name="FirstChild" component={FirstChild} />
    <Stack.Screen name="FirstPin">
      {props => <FirstPin {...props} onFinish={onFinish} />}
    </Stack.Screen>
    <Stack.Screen name="BiometricOffer">
      {() => <BiometricOffer onFinish={onFinish} />}
    </Stack.Screen>
  </Stack.Navigator>
);

export default FirstRunStack;
