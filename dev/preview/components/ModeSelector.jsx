import { useState } from 'react';
import { getMode, setMode } from '../modes';

// Buttons instead of a select, which the focus trap of an open Modal would close.
const ModeSelector = ({ services, control }) => {
  const [selectedMode, setSelectedMode] = useState(() => getMode(control));

  const selectMode = mode => {
    setMode(services, control, mode);
    setSelectedMode(mode);
  };

  return (
    <fieldset>
      <legend>{control.label}</legend>
      {control.modes.map(mode => (
        <button
          key={mode}
          aria-pressed={mode === selectedMode}
          onClick={() => selectMode(mode)}
        >
          {mode}
        </button>
      ))}
    </fieldset>
  );
};

export default ModeSelector;
