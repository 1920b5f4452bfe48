import { useNavigation } from '@react-navigation/native';
import { useManagedChild } from '../context/ManagedChildProvider';
import { canActivateHabits } from '../domain/limits';
import { usePlan } from './usePlan';

/** Returns a handler that opens Add habit, or the screen that must come first. */
export const useAddHabit = () => {
  const navigation = useNavigation();
  const { child } = useManagedChild();
  const plan = usePlan();

  return () => {
    if (child === null) {
      navigation.navigate('ChildEditor');
    } else {
      navigation.navigate(canActivateHabits(plan, 1) ? 'AddHabit' : 'Paywall');
    }
  };
};
