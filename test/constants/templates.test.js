import { HABIT_ICONS } from '../../src/constants/habitIcons';
import templates from '../../src/constants/templates.json';
import { normalizeHabit } from '../../src/domain/habits';
import { validateNewHabit } from '../../src/domain/validation';
import i18n from '../../src/localization/i18n';
import { createNewDraft } from '../../src/screens/habits/habitDraft';

const listDistinctValues = field => [
  ...new Set(templates.map(template => template[field])),
];

const createDraft = template =>
  createNewDraft(i18n.t, { template, childId: 'ada', existingHabits: [] });

test('there are 28 templates', () => {
  expect(templates).toHaveLength(28);
});

test.each(['id', 'title'])('each template has its own %s', field => {
  expect(listDistinctValues(field)).toHaveLength(templates.length);
});

test('the templates cover the six categories', () => {
  expect(listDistinctValues('category').sort()).toEqual([
    'chores',
    'health',
    'learning',
    'mindfulness',
    'sleep',
    'social',
  ]);
});

test('every title is a translation key', () => {
  const titleKeys = listDistinctValues('title');

  expect(titleKeys.filter(key => !i18n.exists(key))).toEqual([]);
});

test('every icon is one that the Editor offers', () => {
  const icons = listDistinctValues('icon');

  expect(icons.filter(icon => !(icon in HABIT_ICONS))).toEqual([]);
});

test.each(templates)('$id makes a valid habit with its values', template => {
  const { icon, kind, target, unit, isWater, defaultSchedule } = template;
  const draft = createDraft(template);

  expect(validateNewHabit(draft)).toEqual({});
  expect(normalizeHabit(draft)).toMatchObject({
    icon,
    kind,
    target,
    unit,
    isWater,
    schedule: defaultSchedule,
  });
});
