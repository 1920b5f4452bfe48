import PermissionNotice from '../../../components/PermissionNotice';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { getHabitsWithReminders } from '../../../queries/reminders';

const ReminderWarning = () => {
  const { isDenied, openSettings } = useReminderPermission();
  const habits = useLiveQuery(getHabitsWithReminders);
  return (
    isDenied &&
    habits.length > 0 && <PermissionNotice onOpenSettings={openSettings} />
  );
};

export default ReminderWarning;
