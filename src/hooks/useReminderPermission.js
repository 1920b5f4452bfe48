import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useAppState } from './useAppState';

const logFailure = error =>
  console.warn('The notification permission call failed', error);

export const useReminderPermission = () => {
  const { reminders, systemSettings } = useServices();
  const appState = useAppState();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState('granted');

  useEffect(() => {
    reminders.getPermissionStatus().then(setStatus, logFailure);
  }, [reminders, appState, isFocused]);

  const requestPermission = async () => {
    const nextStatus = await reminders.requestPermission().catch(logFailure);
    setStatus(nextStatus);
    return nextStatus;
  };

  // iOS lists an app's notification settings only after it has asked once.
  const openSettings = async () => {
    if ((await requestPermission()) !== 'granted') {
      systemSettings.open();
    }
  };

  return { isDenied: status !== 'granted', requestPermission, openSettings };
};
