import { deleteChild } from '../../src/commands/children';
import { updateHabit } from '../../src/commands/habits';
import { createHabitDraft } from '../support/family';
import { createSyncedFamily } from '../support/reminders';

const HABIT = { title: 'Brush teeth', reminderTime: '18:00' };

const listBodies = ({ reminders }) => [
  ...new Set(reminders.getPending().map(({ body }) => body)),
];

test('with one child, the body names only the habit', async () => {
  const { services } = await createSyncedFamily({ habits: [HABIT] });

  expect(listBodies(services)).toEqual([
    "Time to water your 'Brush teeth' plant!",
  ]);
});

test("with two children, the body starts with the child's name", async () => {
  const { services } = await createSyncedFamily({
    children: { Ada: [], Ben: [HABIT] },
  });

  expect(listBodies(services)).toEqual([
    "Ben, time to water your 'Brush teeth' plant!",
  ]);
});

test('deleting the only sibling removes the name from pending reminders', async () => {
  const { services, childIds, syncReminders } = await createSyncedFamily({
    children: { Ada: [], Ben: [HABIT] },
  });

  deleteChild(services, childIds[0]);
  await syncReminders();

  expect(listBodies(services)).toEqual([
    "Time to water your 'Brush teeth' plant!",
  ]);
});

test('renaming a habit updates its pending reminders', async () => {
  const { services, habitId, syncReminders } = await createSyncedFamily({
    habits: [HABIT],
  });

  updateHabit(services, habitId, createHabitDraft({ ...HABIT, title: 'Read' }));
  await syncReminders();

  expect(listBodies(services)).toEqual(["Time to water your 'Read' plant!"]);
});

describe.each([
  `"Tom's" 100%`,
  '<b>A & B</b>',
  '{{name}}',
  '{{title}}',
  '$t(common.done)',
  '$& $1 $$',
  'قراءة 📚',
])('the text %s', text => {
  test('stays literal as a title', async () => {
    const { services } = await createSyncedFamily({
      children: { Ada: [{ ...HABIT, title: text }], Ben: [] },
    });

    expect(listBodies(services)).toEqual([
      `Ada, time to water your '${text}' plant!`,
    ]);
  });

  test('stays literal as a name', async () => {
    const { services } = await createSyncedFamily({
      children: { [text]: [HABIT], Ben: [] },
    });

    expect(listBodies(services)).toEqual([
      `${text}, time to water your 'Brush teeth' plant!`,
    ]);
  });
});
