import { useEffect, useState } from 'react';
import { View } from 'react-native';

/**
 * Covers its parent for `durationMs` after mount, so that the rest of a double
 * tap cannot press a control that has just appeared under the finger.
 */
const TouchGuard = ({ durationMs = 400 }) => {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs]);

  return isActive && <View collapsable={false} className="absolute inset-0" />;
};

export default TouchGuard;
