import { AccessibilityInfo } from 'react-native';
import { enterPin, pressButton, pressTile } from '../support/actions';
import { launchApp } from '../support/app';
import { repeatCount } from '../support/family';
import { openScreen } from '../support/screenPaths';

const listAnnouncements = () =>
  [
    ...AccessibilityInfo.announceForAccessibility.mock.calls,
    ...AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ].map(([text]) => text);

test.each([
  [1, 'Brush teeth is done. Well done!'],
  [7, '7 days in a row! Brush teeth has grown into a sapling.'],
  [14, '14 days in a row! Brush teeth has grown into a young tree.'],
  [22, 'Brush teeth is part of you now!'],
])('completing day %i announces "%s"', async (day, expectedText) => {
  await launchApp({ habits: [{ pastCounts: repeatCount(1, day - 1) }] });

  await pressTile();

  expect(listAnnouncements()).toContain(expectedText);
});

test('completing the last habit announces the bloom', async () => {
  await launchApp({ habits: [{}] });

  await pressTile();

  expect(listAnnouncements()).toContain('Your garden is in bloom!');
});

test('undoing a completion announces no celebration', async () => {
  await launchApp({ habits: [{ todayCount: 1 }, { title: 'Read' }] });

  await pressTile();

  expect(listAnnouncements()).not.toContain('Brush teeth is done. Well done!');
});

test('a wrong PIN is announced', async () => {
  await openScreen('Parent Unlock');

  await enterPin('9999');

  expect(listAnnouncements()).toContain('That PIN is not right. Try again.');
});

test('a second wrong PIN is announced again', async () => {
  await openScreen('Parent Unlock');

  await enterPin('9999');
  await enterPin('9999');

  const errors = listAnnouncements().filter(text => text.includes('not right'));
  expect(errors).toHaveLength(2);
});

test('a validation error is announced', async () => {
  await openScreen('first child');

  await pressButton('Continue');

  expect(listAnnouncements()).toContain('Enter a name.');
});

test('stepping the calendar announces the new month', async () => {
  await openScreen('days off editor');

  await pressButton('Next month');

  expect(listAnnouncements()).toContain('February 2027');
});
