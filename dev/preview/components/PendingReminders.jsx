import { format } from 'date-fns/format';

const MAX_VISIBLE_COUNT = 10;

const PendingReminders = ({ notifications, onPress }) => (
  <section>
    <h2>Pending reminders ({notifications.length})</h2>
    {notifications
      .slice(0, MAX_VISIBLE_COUNT)
      .map(({ habitId, fireDate, body }, index) => (
        <button key={index} onClick={() => onPress(habitId)}>
          <time>{format(fireDate, 'EEE d MMM, HH:mm')}</time>
          {body}
        </button>
      ))}
  </section>
);

export default PendingReminders;
