import { screen } from '@testing-library/react-native';
import {
  getDashboardRow,
  getTile,
  openDashboard,
  openHabitEditor,
  pressButton,
  pressTile,
} from '../support/actions';
import { launchApp, waitForReminderSync } from '../support/app';
import { repeatCount } from '../support/family';
import { openTab, queryHeading } from '../support/parentActions';

describe.each([
  ['quotes and markup', `<b>O'Neil</b> "5%"`, `Ada's "100%" <b>tidy</b> & $&`],
  ['placeholders', '{{title}}', '{{name}} {{- name}} {{day}}'],
  ['translation keys', '$t(common.save)', '$t(common.back)'],
  ['other scripts and emoji', 'ليلى 🦊', '歯みがき 👨‍👩‍👧'],
])('a name and a title with %s', (_description, name, title) => {
  let services;

  beforeEach(async () => {
    const habit = {
      title,
      reminderTime: '19:00',
      pastCounts: repeatCount(1, 21),
    };
    ({ services } = await launchApp({
      children: { [name]: [habit], Ben: [] },
      isPro: true,
    }));
  });

  test("stay literal on the child's screens", async () => {
    expect(screen.getByText(`${name}'s garden`)).toBeOnTheScreen();
    expect(getTile(title)).toBeOnTheScreen();

    await pressTile(title);
    expect(
      await screen.findByText(`${title} is part of you now!`),
    ).toBeOnTheScreen();
  });

  test("stay literal on the parent's screens", async () => {
    await openDashboard();
    expect(getDashboardRow(title)).toBeOnTheScreen();

    await openTab('Insights');
    expect(screen.getByText(title)).toBeOnTheScreen();

    await openTab('Children');
    expect(screen.getByText(name)).toBeOnTheScreen();

    await openTab('Habits');
    await openHabitEditor(title);
    await pressButton('Delete habit');
    expect(queryHeading(`Delete “${title}”?`)).toBeOnTheScreen();
  });

  test('stay literal in a reminder', async () => {
    await waitForReminderSync();

    expect(services.reminders.getPending()[0].body).toBe(
      `${name}, time to water your '${title}' plant!`,
    );
  });
});
