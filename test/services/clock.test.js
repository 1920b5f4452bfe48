import { getTimeZone } from 'react-native-localize';
import * as clock from '../../src/services/clock';

jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));
jest.useFakeTimers();

test('returns the system time', () => {
  jest.setSystemTime(new Date('2027-03-01T08:00:00Z'));

  expect(clock.getNow()).toEqual(new Date('2027-03-01T08:00:00Z'));
});

test('reads the time zone on every call', () => {
  getTimeZone
    .mockReturnValueOnce('Europe/Berlin')
    .mockReturnValueOnce('Asia/Tokyo');

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Europe/Berlin',
    'Asia/Tokyo',
  ]);
});
