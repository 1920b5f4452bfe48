import { toLocalDate } from '../domain/time';

export const getToday = clock =>
  toLocalDate(clock.getNow(), clock.getTimeZone());
