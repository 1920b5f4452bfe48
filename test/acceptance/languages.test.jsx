import { screen } from '@testing-library/react-native';
import {
  getDashboardRow,
  openDashboard,
  openHabitEditor,
  pressButton,
  pressRole,
  pressTestId,
} from '../support/actions';
import {
  launchApp,
  relaunchApp,
  renderApp,
  runInBackground,
  waitForReminderSync,
} from '../support/app';
import { createTestServices } from '../support/family';
import { openTab } from '../support/parentActions';

const createLocale = (languageTag, is24Hour = true) => ({
  getLanguageTags: jest.fn(() => [languageTag]),
  uses24HourClock: () => is24Hour,
});

/** From the Garden, in English. */
const chooseLanguage = async languageName => {
  await openDashboard();
  await openTab('Settings');
  await pressButton(/^Language/);
  await pressRole('radio', languageName);
};

const listReminderBodies = ({ reminders }) => [
  ...new Set(reminders.getPending().map(reminder => reminder.body)),
];

describe('the device language', () => {
  test.each([
    ['es-MX', 'Crear nuestro jardín'],
    ['fr-FR', 'Créer notre jardin'],
    ['de-DE', 'Garten anlegen'],
    ['pt-BR', 'Criar nosso jardim'],
    ['tr-TR', 'Bahçemizi kuralım'],
    ['ja-JP', 'Start our garden'],
  ])('%s opens first run with "%s"', async (languageTag, expected) => {
    await renderApp(createTestServices({ locale: createLocale(languageTag) }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('is read again on return from the background', async () => {
    const locale = createLocale('en-US');
    await launchApp({ locale });

    await runInBackground(() =>
      locale.getLanguageTags.mockReturnValue(['es-ES']),
    );

    expect(screen.getByText('Jardín de Ada')).toBeOnTheScreen();
  });

  test('sets the title of a habit planted from a template', async () => {
    await launchApp({ locale: createLocale('de-DE'), isPro: true });
    await openDashboard();
    await pressTestId('add-habit');
    await pressTestId('add-habit-template');

    await pressButton(/^Zähne putzen/);
    await pressTestId('habit-save');

    expect(getDashboardRow('Zähne putzen')).toBeOnTheScreen();
  });

  test('names the month and the days of the calendar', async () => {
    await launchApp({ locale: createLocale('de-DE'), habits: [{}] });
    await openDashboard();

    await pressButton('Freie Tage');
    await pressButton('Freie Tage eintragen');

    expect(screen.getByText('Januar 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Freitag, 8. Januar')).toBeOnTheScreen();
  });
});

describe('a language chosen in Settings', () => {
  test('applies at once', async () => {
    await launchApp();

    await chooseLanguage('Français');

    expect(screen.getByRole('heading', { name: 'Langue' })).toBeOnTheScreen();
  });

  test('applies after a relaunch', async () => {
    const { services } = await launchApp();

    await chooseLanguage('Deutsch');
    await relaunchApp(services);

    expect(screen.getByText('Garten von Ada')).toBeOnTheScreen();
  });

  test('can be reset to the device language', async () => {
    await launchApp();
    await chooseLanguage('Türkçe');

    await pressRole('radio', 'Cihaz dili');

    expect(
      screen.getByRole('radio', { name: 'Device language' }),
    ).toBeChecked();
  });

  test('replaces the text of every pending reminder', async () => {
    const { services } = await launchApp({
      habits: [{ title: 'Lesen', reminderTime: '19:00' }],
    });
    await waitForReminderSync();

    await chooseLanguage('Deutsch');
    await waitForReminderSync();

    expect(listReminderBodies(services)).toEqual([
      'Zeit, deine Pflanze „Lesen“ zu gießen!',
    ]);
  });
});

test.each([
  [true, '19:30'],
  [false, '7:30 PM'],
])(
  'with uses24HourClock %s the Editor shows %s',
  async (is24Hour, expected) => {
    await launchApp({
      locale: createLocale('en-US', is24Hour),
      habits: [{ reminderTime: '19:30' }],
    });
    await openDashboard();

    await openHabitEditor();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);
