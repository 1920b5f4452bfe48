import { getDayStatus, hasEarlierDays } from '../../src/domain/dayStatus';

const SUNDAY = '2027-01-03';
const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const TODAY = '2027-01-08';
const TOMORROW = '2027-01-09';

const WEEKDAYS = { mode: 'weekdays', days: [] };
const DONE = { done: true };

const createRevision = fields => ({
  effectiveDate: '2027-01-01',
  schedule: { mode: 'daily', days: [] },
  isPaused: false,
  endsPause: false,
  ...fields,
});

const getStatus = (
  date,
  { entries = {}, revisions = [createRevision()], exceptions = [] } = {},
) =>
  getDayStatus(
    { entries: new Map(Object.entries(entries)), revisions, exceptions },
    date,
    TODAY,
  );

test.each([
  ['a past day with a done entry', 'done', MONDAY, DONE],
  ['a past day with an unfinished entry', 'missed', MONDAY, { done: false }],
  ['a past day with no entry', 'missed', MONDAY, undefined],
  ['today with a done entry', 'done', TODAY, DONE],
  ['today with no entry', 'pending', TODAY, undefined],
  ['a later day with a done entry', 'pending', TOMORROW, DONE],
  ['a day before the first revision', 'unscheduled', '2026-12-31', undefined],
])('%s is %s', (_name, expectedStatus, date, entry) => {
  expect(getStatus(date, { entries: { [date]: entry } })).toBe(expectedStatus);
});

test.each([
  [SUNDAY, 'unscheduled'],
  [MONDAY, 'missed'],
])('a change to weekdays on %s leaves Sunday %s', (effectiveDate, expected) => {
  const revisions = [
    createRevision(),
    createRevision({ effectiveDate, schedule: WEEKDAYS }),
  ];

  expect(getStatus(SUNDAY, { revisions })).toBe(expected);
});

describe.each([
  [
    'a pause',
    {
      revisions: [
        createRevision(),
        createRevision({ effectiveDate: MONDAY, isPaused: true }),
        createRevision({ effectiveDate: TUESDAY, endsPause: true }),
      ],
    },
  ],
  [
    'an exception',
    {
      exceptions: [
        {
          startDate: MONDAY,
          endDate: TODAY,
          repeatWeeks: 0,
          stopDate: TUESDAY,
        },
      ],
    },
  ],
])(
  'with %s that starts on Monday and is ended on Tuesday',
  (_name, history) => {
    test.each([
      ['Sunday', 'missed', SUNDAY],
      ['Monday', 'unscheduled', MONDAY],
      ['Tuesday', 'unscheduled', TUESDAY],
      ['Wednesday', 'missed', WEDNESDAY],
    ])('%s with no entry is %s', (_dayName, expectedStatus, date) => {
      expect(getStatus(date, history)).toBe(expectedStatus);
    });

    test.each([
      ['Monday', MONDAY],
      ['Tuesday', TUESDAY],
    ])('%s with a done entry is done', (_dayName, date) => {
      const entries = { [date]: DONE };

      expect(getStatus(date, { ...history, entries })).toBe('done');
    });
  },
);

test('today is pending when it ends a pause', () => {
  const revisions = [createRevision({ effectiveDate: TODAY, endsPause: true })];

  expect(getStatus(TODAY, { revisions })).toBe('pending');
});

test('a stopDate between two repeats of an exception can be missed', () => {
  const exceptions = [
    { startDate: SUNDAY, endDate: SUNDAY, repeatWeeks: 1, stopDate: TUESDAY },
  ];

  expect(getStatus(TUESDAY, { exceptions })).toBe('missed');
});

test.each([
  [[SUNDAY], true],
  [[MONDAY], false],
  [[], false],
])('hasEarlierDays from Monday with revisions %j is %s', (dates, expected) => {
  const revisions = dates.map(effectiveDate => ({ effectiveDate }));

  expect(hasEarlierDays({ startDate: MONDAY, revisions })).toBe(expected);
});
