import { parseSync, traverse } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { HABIT_ICONS } from '../../src/constants/habitIcons';
import templates from '../../src/constants/templates.json';
import { AVATAR_ANIMALS, AVATAR_COLORS } from '../../src/domain/avatars';
import {
  getGrowthStage,
  MILESTONE_DAYS,
  SPECIES,
} from '../../src/domain/growth';
import { HABIT_KINDS, ROUTINES, UNITS } from '../../src/domain/habits';
import { SCHEDULE_MODES } from '../../src/domain/schedule';
import {
  EXCEPTION_REASONS,
  REPEAT_WEEKS,
} from '../../src/domain/scheduleExceptions';
import i18n from '../../src/localization/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

const listNodes = fileName => {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const syntaxTree = parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  const nodes = [];
  traverse(syntaxTree, {
    enter({ node }) {
      nodes.push(node);
    },
  });
  return nodes;
};

/** Lists the string literals to which the expression `node` can evaluate. */
const listLiterals = node => {
  switch (node.type) {
    case 'StringLiteral':
      return [node.value];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(listLiterals);
    case 'ArrayExpression':
      return node.elements.flatMap(listLiterals);
    default:
      return [];
  }
};

const sourceNodes = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter(fileName => /\.jsx?$/.test(fileName))
  .flatMap(listNodes);

const listFirstArguments = calleeName =>
  sourceNodes
    .filter(node => node.callee)
    .filter(({ callee }) => (callee.property ?? callee).name === calleeName)
    .flatMap(node => listLiterals(node.arguments[0]));

const listValidationCodes = () =>
  listNodes('domain/validation.js')
    .filter(node => node.type === 'ObjectProperty' && node.key.name === 'code')
    .flatMap(node => listLiterals(node.value));

const listMissingKeys = keys =>
  keys.filter(key => !i18n.exists(key, { count: 1, returnObjects: false }));

test('every literal key that src passes to t exists', () => {
  const keys = listFirstArguments('t');

  expect(keys).toContain('common.save');
  expect(listMissingKeys(keys)).toEqual([]);
});

test.each([
  ['icon', 'icons', Object.keys(HABIT_ICONS)],
  ['animal', 'animals', AVATAR_ANIMALS],
  ['colour', 'colors', AVATAR_COLORS],
  ['species', 'species', SPECIES],
  [
    'stage',
    'stages',
    [0, 1, ...MILESTONE_DAYS].map(day => getGrowthStage(day)),
  ],
  ['habit kind', 'kinds', HABIT_KINDS],
  ['routine', 'routines', ROUTINES],
  ['unit', 'units', UNITS],
  ['amount', 'amounts', UNITS],
  ['schedule mode', 'schedules', SCHEDULE_MODES],
  ['exception reason', 'daysOff.reasons', EXCEPTION_REASONS],
  ['repeat interval', 'daysOff.repeats', REPEAT_WEEKS],
  ['template', 'templates.titles', templates.map(({ id }) => id)],
  [
    'template category',
    'templates.categories',
    templates.map(({ category }) => category),
  ],
  ['literal validation code', 'validation', listValidationCodes()],
  ['required-text code', 'validation', ['nameRequired', 'titleRequired']],
  [
    'SQLite error code',
    'errors',
    ['storageFull', 'storageFailed', 'databaseDamaged'],
  ],
  [
    'store error code',
    'errors',
    ['storeNotConnected', 'storeUnreachable', 'purchaseFailed'],
  ],
])('every %s has a key under %s', (_description, prefix, names) => {
  expect(names).not.toHaveLength(0);
  expect(listMissingKeys(names.map(name => `${prefix}.${name}`))).toEqual([]);
});

test('every literal AppError code has a command or launch message', () => {
  const codes = listFirstArguments('AppError');
  const hasMessage = code =>
    i18n.exists([`errors.${code}`, `failure.causes.${code}`]);

  expect(codes).toContain('notFound');
  expect(codes.filter(code => !hasMessage(code))).toEqual([]);
});
