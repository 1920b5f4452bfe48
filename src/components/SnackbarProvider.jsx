import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sharedStyles } from '../constants/styles';
import { SnackbarContext } from '../context/SnackbarContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import Notice from './Notice';

const DURATION_MS = 3000;
const ERROR_DURATION_MS = 7000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 108;

const SnackbarProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState(null);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const durationMs = message.isError ? ERROR_DURATION_MS : DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      {children}
      {message && (
        <View
          className="absolute inset-x-0 items-center px-4"
          style={[
            sharedStyles.untouchable,
            { bottom: insets.bottom + BOTTOM_OFFSET },
          ]}
        >
          <View
            role="alert"
            className={`w-full max-w-md rounded-[17px] border ${message.isError ? 'border-danger' : 'border-accent'}`}
            style={sharedStyles.floatingShadow}
          >
            <Notice
              tone={message.isError ? 'danger' : 'accent'}
              icon={message.isError ? faCircleExclamation : faCircleCheck}
              text={message.text}
            />
          </View>
        </View>
      )}
    </SnackbarContext>
  );
};

export default SnackbarProvider;
