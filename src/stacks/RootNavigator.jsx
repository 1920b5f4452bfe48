import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useAppearance } from '../context/AppearanceProvider';
import { useParentLock } from '../context/ParentLockProvider';
import { useServices } from '../context/ServicesContext';
import { useDayRollover } from '../hooks/useDayRollover';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useReminderPress } from '../hooks/useReminderPress';
import { useReminderSync } from '../hooks/useReminderSync';
import { getSettings } from '../queries/settings';
import ChildStack from './ChildStack';
import FirstRunStack from './FirstRunStack';
import ParentStack from './ParentStack';

/** Mounts exactly one stack, so no back action can lead from one to another. */
const RootNavigator = () => {
  const { splashScreen } = useServices();
  const { colors, isDark } = useAppearance();
  const { isUnlocked, setIsUnlocked } = useParentLock();
  const hasPin = useLiveQuery(getSettings) !== null;
  const reminderPressCount = useReminderPress();
  useDayRollover();
  useReminderSync();
  useEntitlementRefresh(hasPin);

  // First run continues after the PIN is stored, for the biometric offer.
  const [isFirstRun, setIsFirstRun] = useState(false);
  if (!hasPin && !isFirstRun) {
    setIsFirstRun(true);
  }

  // Memoised, because this component renders again after every commit.
  return useMemo(() => {
    const finishFirstRun = () => {
      setIsUnlocked(false);
      setIsFirstRun(false);
    };
    const MainStack = isUnlocked ? ParentStack : ChildStack;
    const theme = {
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    };

    return (
      <NavigationContainer
        key={`${isFirstRun} ${isUnlocked} ${reminderPressCount}`}
        theme={theme}
        documentTitle={{ enabled: false }}
        onReady={() => splashScreen.hide()}
      >
        {isFirstRun ? (
          <FirstRunStack onFinish={finishFirstRun} />
        ) : (
          <MainStack />
        )}
      </NavigationContainer>
    );
  }, [
    colors,
    isDark,
    isFirstRun,
    isUnlocked,
    reminderPressCount,
    setIsUnlocked,
    splashScreen,
  ]);
};

export default RootNavigator;
