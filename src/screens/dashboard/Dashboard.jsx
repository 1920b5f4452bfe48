import { useTranslation } from 'react-i18next';
import NoHabitsCard from '../../components/NoHabitsCard';
import TabScreen from '../../components/TabScreen';
import { useCurrentDate } from '../../context/ClockProvider';
import { useManagedChild } from '../../context/ManagedChildProvider';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getDashboardHabits } from '../../queries/dashboard';
import DashboardActions from './components/DashboardActions';
import HabitRow from './components/HabitRow';
import PlanSummary from './components/PlanSummary';
import RecoveryOffer from './components/RecoveryOffer';
import ReminderWarning from './components/ReminderWarning';

const Dashboard = () => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { child } = useManagedChild();
  const habits = useLiveQuery(getDashboardHabits, child?.id ?? null, today);

  return (
    <TabScreen
      title={t('dashboard.title')}
      hasChildSwitcher
      header={
        <>
          <ReminderWarning />
          {habits.length === 0 ? (
            <NoHabitsCard />
          ) : (
            <DashboardActions child={child} canReorder={habits.length > 1} />
          )}
          <RecoveryOffer />
        </>
      }
      items={habits}
      renderItem={habit => <HabitRow habit={habit} />}
    >
      <PlanSummary />
    </TabScreen>
  );
};

export default Dashboard;
