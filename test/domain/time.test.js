import { toLocalDate, toTimestamp } from '../../src/domain/time';

describe('toLocalDate', () => {
  test.each([
    ['2027-01-08T22:59:59.999Z', 'Europe/Berlin', '2027-01-08'],
    ['2027-01-08T23:00Z', 'Europe/Berlin', '2027-01-09'],
    ['2026-03-29T22:30Z', 'Europe/Berlin', '2026-03-30'],
    ['2026-10-25T22:30Z', 'Europe/Berlin', '2026-10-25'],
    ['2027-01-01T10:30Z', 'Pacific/Kiritimati', '2027-01-02'],
    ['2027-01-01T10:30Z', 'Pacific/Pago_Pago', '2026-12-31'],
    ['2027-01-08T18:15Z', 'Asia/Kathmandu', '2027-01-09'],
  ])('maps %s in %s to %s', (instant, timeZone, expectedDate) => {
    expect(toLocalDate(new Date(instant), timeZone)).toBe(expectedDate);
  });
});

describe('toTimestamp', () => {
  test.each([
    ['2027-01-08', '19:00', 'Europe/Berlin', '+01:00'],
    ['2027-03-28', '01:30', 'Europe/Berlin', '+01:00'],
    ['2027-03-28', '03:30', 'Europe/Berlin', '+02:00'],
    ['2027-03-14', '01:30', 'America/New_York', '-05:00'],
    ['2027-03-14', '03:30', 'America/New_York', '-04:00'],
    ['2027-09-26', '03:30', 'Pacific/Auckland', '+13:00'],
    ['2027-01-08', '00:00', 'Pacific/Kiritimati', '+14:00'],
    ['2027-01-08', '23:59', 'Asia/Kathmandu', '+05:45'],
  ])('gives %s %s in %s the offset %s', (date, time, timeZone, offset) => {
    expect(new Date(toTimestamp(date, time, timeZone))).toEqual(
      new Date(`${date}T${time}${offset}`),
    );
  });

  test.each([
    ['2027-03-28', '02:30', 'Europe/Berlin', '03:30+02:00'],
    ['2027-03-14', '02:00', 'America/New_York', '03:00-04:00'],
    ['2027-09-26', '02:30', 'Pacific/Auckland', '03:30+13:00'],
    ['2026-09-06', '00:30', 'America/Santiago', '01:30-03:00'],
  ])(
    'moves the skipped %s %s in %s to %s',
    (date, time, timeZone, expected) => {
      expect(new Date(toTimestamp(date, time, timeZone))).toEqual(
        new Date(`${date}T${expected}`),
      );
    },
  );

  test('returns one of the two instants of a repeated time', () => {
    const expectedTimestamps = [
      Date.parse('2027-10-31T02:30+02:00'),
      Date.parse('2027-10-31T02:30+01:00'),
    ];

    expect(expectedTimestamps).toContain(
      toTimestamp('2027-10-31', '02:30', 'Europe/Berlin'),
    );
  });
});
