import { useEffect, useState, useSyncExternalStore } from 'react';
import { format } from 'date-fns/format';
import { SCENARIO_PIN } from '../../scenarios';
import { isFrameVisible, subscribeToFrame } from '../frame';
import { MODE_CONTROLS } from '../modes';
import { PREVIEW_SCENARIOS, requestScenario } from '../scenarios';
import ModeSelector from './ModeSelector';
import PendingReminders from './PendingReminders';

const POLL_INTERVAL_MS = 500;

const ControlPanel = ({ services }) => {
  const { clock, reminders } = services;
  const isVisible = useSyncExternalStore(subscribeToFrame, isFrameVisible);
  const [now, setNow] = useState(clock.getNow);

  // Each render also re-reads the pending reminders.
  useEffect(() => {
    const intervalId = setInterval(
      () => setNow(clock.getNow()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [clock]);

  if (!isVisible) {
    return null;
  }

  const advanceDay = () => {
    clock.advanceDays(1);
    setNow(clock.getNow());
    // AppState emits 'active' on this event, and the app re-reads the date.
    document.dispatchEvent(new Event('visibilitychange'));
  };

  return (
    <aside className="control-panel" aria-label="Preview controls">
      <section>
        <h2>Scenarios (PIN {SCENARIO_PIN})</h2>
        <p>Each replaces the preview's data.</p>
        {PREVIEW_SCENARIOS.map(({ id, label }) => (
          <button key={id} onClick={() => requestScenario(id)}>
            {label}
          </button>
        ))}
      </section>
      <section>
        <h2>{format(now, 'EEEE d MMMM, HH:mm')}</h2>
        <button onClick={advanceDay}>Next day</button>
      </section>
      <section>
        <h2>Device</h2>
        {MODE_CONTROLS.map(control => (
          <ModeSelector
            key={control.storageKey}
            services={services}
            control={control}
          />
        ))}
      </section>
      <PendingReminders
        notifications={reminders.getPending()}
        onPress={reminders.pressReminder}
      />
    </aside>
  );
};

export default ControlPanel;
