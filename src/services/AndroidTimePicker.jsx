import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import {
  formatPickerTime,
  parsePickerTime,
  PICKER_TIME_ZONE,
} from './pickerTime';

const AndroidTimePicker = ({
  value,
  is24Hour,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerTime(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => handleConfirm(formatPickerTime(date)),
      onDismiss: () => handleCancel(),
    }),
  );

  // Opens once per mount: a second open() would reset the selected time.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

export default AndroidTimePicker;
