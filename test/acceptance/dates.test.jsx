import { screen } from '@testing-library/react-native';
import { toggleEntry } from '../../src/commands/entries';
import { MINUTE_MS } from '../../src/domain/time';
import {
  getDisplayedStreak,
  openDashboard,
  openHabitEditor,
  pressButton,
  pressTile,
} from '../support/actions';
import {
  advanceTime,
  relaunchApp,
  renderApp,
  runInBackground,
} from '../support/app';
import { withDate } from '../support/family';
import { createHabitFixture } from '../support/habitFixture';
import { openTab } from '../support/parentActions';

const TWO_MINUTES_MS = 2 * MINUTE_MS;

let fixture;
let services;

describe('on Monday at 23:58, done with streak 3', () => {
  const expectTapToWriteTuesday = async () => {
    await pressTile();

    expect(fixture.getEntries().slice(-2)).toMatchObject([
      { date: '2027-01-04', done: true },
      { date: '2027-01-05', done: true },
    ]);
    expect(getDisplayedStreak()).toBe(4);
  };

  const advanceClock = () => services.clock.advanceMs(TWO_MINUTES_MS);

  beforeEach(async () => {
    fixture = await createHabitFixture(
      { pastCounts: [1, 1], todayCount: 1 },
      { localTime: '2027-01-04T23:58' },
    );
    ({ services } = fixture);
    await renderApp(services);
  });

  describe.each([
    ['with the Garden open', () => advanceTime(services, TWO_MINUTES_MS)],
    ['in the background', () => runInBackground(advanceClock)],
  ])('when midnight passes %s', (_name, passMidnight) => {
    beforeEach(() => passMidnight());

    test('the Garden shows Tuesday, not done, with streak 3', () => {
      expect(screen.getByText('Tuesday, January 5')).toBeOnTheScreen();
      expect(screen.getByTestId('plant-sprout-pending')).toBeOnTheScreen();
      expect(getDisplayedStreak()).toBe(3);
    });

    test('the evaluation is stored', () => {
      expect(fixture.getHabit().lastEvaluatedDate).toBe('2027-01-05');
    });

    test('a tap writes Tuesday', expectTapToWriteTuesday);
  });

  test('a tap after midnight writes Tuesday before any timer fires', async () => {
    advanceClock();

    await expectTapToWriteTuesday();
  });

  test('the Garden shows the date of a new time zone on return', async () => {
    await runInBackground(() => services.clock.setTimeZone('Asia/Tokyo'));

    expect(screen.getByText('Tuesday, January 5')).toBeOnTheScreen();
  });

  test('the streak returns when a wrong clock is corrected', async () => {
    services.clock.setLocalTime('2030-01-01T09:00');
    await relaunchApp(services);
    expect(getDisplayedStreak()).toBe(0);

    await runInBackground(() =>
      services.clock.setLocalTime('2027-01-05T09:00'),
    );

    expect(getDisplayedStreak()).toBe(3);
  });
});

describe('on 5 January, with streak 2 and an entry dated 10 January', () => {
  beforeEach(async () => {
    fixture = await createHabitFixture(
      { pastCounts: [1, 1] },
      { localTime: '2027-01-05T09:00', isPro: true },
    );
    ({ services } = fixture);
    toggleEntry(withDate(services, '2027-01-10'), fixture.habitId);
    await renderApp(services);
  });

  test('the Garden shows streak 2, not done', () => {
    expect(screen.getByTestId('plant-sprout-pending')).toBeOnTheScreen();
    expect(getDisplayedStreak()).toBe(2);
  });

  test('Insights counts two completions', async () => {
    await openDashboard();
    await openTab('Insights');

    expect(screen.getByText('2 of 3 done')).toBeOnTheScreen();
  });

  test('the history marks two days as done', async () => {
    await openDashboard();
    await openTab('Insights');
    await pressButton(/Brush teeth/);

    expect(screen.getAllByLabelText(/January \d+: Done$/)).toHaveLength(2);
  });

  test('the later entry is kept', () => {
    expect(fixture.getEntries().at(-1).date).toBe('2027-01-10');
  });
});

test('"Start today" schedules a habit created while the clock was ahead', async () => {
  fixture = await createHabitFixture({}, { localTime: '2028-01-08T09:00' });
  fixture.setDate('2027-01-08');
  await renderApp(fixture.services);
  await openDashboard();
  await openHabitEditor();

  await pressButton('Start today');

  expect(fixture.getPlant().dayStatus).toBe('pending');
});
