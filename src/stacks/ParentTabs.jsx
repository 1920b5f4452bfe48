import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useParentLock } from '../context/ParentLockProvider';
import ChildList from '../screens/children/ChildList';
import Dashboard from '../screens/dashboard/Dashboard';
import Insights from '../screens/insights/Insights';
import Settings from '../screens/settings/Settings';
import FloatingTabBar from './components/FloatingTabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <FloatingTabBar {...props} />;

const ParentTabs = ({ navigation }) => {
  const { setIsUnlocked } = useParentLock();

  // Android's back returns to the Garden, where it would leave the app unlocked.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        const isHandled = navigation.isFocused();
        if (isHandled) {
          setIsUnlocked(false);
        }
        return isHandled;
      },
    );
    return () => subscription.remove();
  }, [navigation, setIsUnlocked]);

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Dashboard" component={Dashboard} />
      <Tabs.Screen name="Insights" component={Insights} />
      <Tabs.Screen name="ChildList" component={ChildList} />
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
};

export default ParentTabs;
