import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import {
  formatPickerTime,
  parsePickerTime,
  PICKER_TIME_ZONE,
} from './pickerTime';

const IosTimePicker = ({
  value,
  is24Hour,
  languageTag,
  isDark,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) => {
  const [selectedTime, setSelectedTime] = useState(value);
  // UIDatePicker has no clock format property; it reads the locale's hour cycle.
  const locale = `${languageTag}@hours=${is24Hour ? 'h23' : 'h12'}`;

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant="primary"
        onPress={() => onConfirm(selectedTime)}
      />
      <Button label={cancelLabel} variant="ghost" onPress={onCancel} />
    </>
  );

  return (
    <Dialog title={title} footer={footer} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          testID="time-picker"
          mode="time"
          display="spinner"
          value={parsePickerTime(selectedTime)}
          timeZoneName={PICKER_TIME_ZONE}
          locale={locale}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) =>
            setSelectedTime(formatPickerTime(date))
          }
        />
      </View>
    </Dialog>
  );
};

export default IosTimePicker;
