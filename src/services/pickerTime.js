// Hermes' Date can keep the previous zone after the device's zone changes, so
// the native pickers run in UTC and no conversion reads the local zone.
export const PICKER_TIME_ZONE = 'UTC';

export const parsePickerTime = time => new Date(`2000-01-01T${time}:00Z`);

export const formatPickerTime = date => date.toISOString().slice(11, 16);
