import { screen } from '@testing-library/react-native';
import i18n from '../../src/localization/i18n';
import { pressButton } from '../support/actions';
import { repeatCount } from '../support/family';
import {
  launchDashboard,
  openTab,
  queryHeading,
} from '../support/parentActions';

const launchInsights = async options => {
  await launchDashboard({ isPro: true, ...options });
  await openTab(i18n.t('tabs.insights'));
};

const listBarLabels = () =>
  screen.getAllByTestId('completion-bar').map(bar => bar.props['aria-label']);

const getButton = name => screen.getByRole('button', { name });

test('the free tier gets no chart, but a way to the Paywall', async () => {
  await launchInsights({ isPro: false, habits: [{}] });
  expect(screen.queryByTestId('completion-bar')).toBeNull();

  await pressButton('See Tendling Pro');

  expect(queryHeading('Tendling Pro')).toBeOnTheScreen();
});

describe('a week of entries', () => {
  beforeEach(() =>
    launchInsights({
      habits: [
        { title: 'Brush teeth', pastCounts: [1, 0, 1, 1, 0, 1], todayCount: 1 },
        {
          title: 'Homework',
          schedule: { mode: 'weekdays', days: [] },
          pastCounts: [0, 0, 1, 0, 0, 1],
        },
        {
          title: 'Read',
          kind: 'count',
          target: 4,
          unit: 'pages',
          pastCounts: [4, 6, 3, 0, 2, 6],
        },
      ],
    }),
  );

  test('shows done ÷ scheduled for each day', () => {
    expect(listBarLabels()).toEqual([
      'Saturday, January 2: 100%',
      'Sunday, January 3: 50%',
      'Monday, January 4: 67%',
      'Tuesday, January 5: 33%',
      'Wednesday, January 6: 0%',
      'Thursday, January 7: 100%',
      'Friday, January 8: 33%',
    ]);
  });

  test('shows done and scheduled days for each habit', () => {
    expect(getButton(/Brush teeth/)).toHaveTextContent(/5\/7/);
    expect(getButton(/Homework/)).toHaveTextContent(/2\/5/);
    expect(getButton(/Read/)).toHaveTextContent(/3\/7/);
  });

  test('shows a daily average for the count habit only', () => {
    expect(screen.getByText(/per day/)).toHaveTextContent('Pages per day: 3.5');
  });

  test('marks today as in progress', () => {
    expect(screen.getByText('Today is still in progress.')).toBeOnTheScreen();
  });
});

test('a day with nothing scheduled is a rest day, not 0%', async () => {
  const schedule = { mode: 'weekdays', days: [] };
  await launchInsights({
    habits: [{ schedule, pastCounts: repeatCount(0, 6) }],
  });

  expect(listBarLabels().slice(1, 3)).toEqual([
    'Sunday, January 3: Rest day',
    'Monday, January 4: 0%',
  ]);
});

test('a child without habits gets the empty state', async () => {
  await launchInsights({ children: { Ada: [{}], Ben: [] } });

  await openTab('Ben');

  expect(getButton('Plant the first habit')).toBeOnTheScreen();
});

describe('the week picker', () => {
  beforeEach(async () => {
    await launchInsights({ habits: [{ pastCounts: repeatCount(1, 10) }] });
    await pressButton('Previous week');
  });

  test('goes back by 7 days, as far as the first habit', () => {
    expect(screen.getByText('Dec 26 – Jan 1')).toBeOnTheScreen();
    expect(getButton('Previous week')).toBeDisabled();
  });

  test('goes forward as far as today', async () => {
    await pressButton('Next week');

    expect(screen.getByText('Jan 2 – Jan 8')).toBeOnTheScreen();
    expect(getButton('Next week')).toBeDisabled();
  });
});

test('the chart has seven distinct dates at 00:30 after the change to summer time', async () => {
  await launchInsights({ habits: [{}], localTime: '2026-03-30T00:30' });

  const daysOfMonth = listBarLabels().map(label =>
    Number(label.match(/March (\d+)/)[1]),
  );
  expect(daysOfMonth).toEqual([24, 25, 26, 27, 28, 29, 30]);
});

test.each([
  ['en-US', 'Sunday, January 3'],
  ['de-DE', 'Sonntag, 3. Januar'],
])(
  'in %s, a done Sunday counts in one week only',
  async (languageTag, sunday) => {
    const listFullBars = () =>
      listBarLabels().filter(label => label.includes('100'));
    await launchInsights({
      habits: [{ pastCounts: [...repeatCount(0, 8), 1, ...repeatCount(0, 4)] }],
      locale: {
        getLanguageTags: () => [languageTag],
        uses24HourClock: () => true,
      },
    });
    expect(listFullBars()).toEqual([expect.stringContaining(sunday)]);
    expect(screen.getByText('1/7')).toBeOnTheScreen();

    await pressButton(i18n.t('periods.week.previous'));

    expect(listFullBars()).toEqual([]);
    expect(screen.getByText('0/7')).toBeOnTheScreen();
  },
);
