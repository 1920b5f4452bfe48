import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BadgeShelf from '../screens/garden/BadgeShelf';
import Garden from '../screens/garden/Garden';
import ForgotPin from '../screens/unlock/ForgotPin';
import Unlock from '../screens/unlock/Unlock';

const Stack = createNativeStackNavigator();

const ChildStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Garden" component={Garden} />
    <Stack.Screen name="BadgeShelf" component={BadgeShelf} />
    <Stack.Screen name="Unlock" component={Unlock} />
    <Stack.Screen name="ForgotPin" component={ForgotPin} />
  </Stack.Navigator>
);

export default ChildStack;
