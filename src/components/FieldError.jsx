import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

const FieldError = ({ message }) => {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="caption" tone="danger">
      {message}
    </AppText>
  ) : null;
};

export default FieldError;
