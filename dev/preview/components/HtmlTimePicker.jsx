import { useState } from 'react';
import { Modal } from 'react-native';

/** The browser chooses the clock format, so `is24Hour` and `languageTag` are unused. */
const HtmlTimePicker = ({
  value,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const [time, setTime] = useState(value);
  const colorScheme = isDark ? 'dark' : 'light';

  const handleSubmit = event => {
    event.preventDefault();
    onConfirm(time);
  };

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="time-picker-backdrop">
        <form
          className="time-picker"
          style={{ colorScheme }}
          onSubmit={handleSubmit}
        >
          <label>
            {title}
            <input
              data-testid="time-picker"
              type="time"
              required
              value={time}
              onChange={event => setTime(event.target.value)}
            />
          </label>
          <button type="button" onClick={() => onCancel()}>
            {cancelLabel}
          </button>
          <button data-testid="time-picker-confirm" type="submit">
            {confirmLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
};

export default HtmlTimePicker;
