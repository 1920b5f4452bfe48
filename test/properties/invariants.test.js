import fc from 'fast-check';
import { issueRecoveryCode } from '../../src/commands/recoveryCode';
import { AppError } from '../../src/domain/errors';
import { getSettings } from '../../src/queries/settings';
import { createFamily, repeatCount } from '../support/family';
import { readTables } from '../support/tableRows';
import { listViolatedInvariants } from './invariantsChecks';
import { inputArbitrary, resolveInput } from './invariantsInput';
import { FIRST_RUN_STEP, stepArbitrary, STEPS } from './invariantsSteps';
import { SEED } from './seed';

jest.setTimeout(180_000);

/** Resolves `{ value }`, or `{ error }` if the command refuses its input. */
const runCommand = async (command, ...args) => {
  try {
    return { value: await command(...args) };
  } catch (error) {
    if (error instanceof AppError) {
      return { error };
    }
    throw error;
  }
};

/**
 * Checks the invariants after each of `stepCount` random steps. Resolves the
 * outcomes: the names of the accepted steps and the codes of the refusals.
 */
const runWalk = async (services, stepCount, arbitrary = stepArbitrary) => {
  const { database, secureStorage } = services;
  const steps = fc.sample(fc.tuple(arbitrary, inputArbitrary), {
    seed: SEED,
    numRuns: stepCount,
    unbiased: true,
  });
  const outcomes = new Set();
  let code = 'AAAA-AAAA-AAAA';

  for (const [stepIndex, [step, input]] of steps.entries()) {
    // After Delete all data, the app offers only first run.
    const { command, getArguments } =
      getSettings(database) === null ? FIRST_RUN_STEP : step;
    const previousTables = readTables(database);
    const args = getArguments({ ...resolveInput(services, input), code });
    const { value, error } = await runCommand(command, services, ...args);
    if (command === issueRecoveryCode) {
      code = value;
    }
    outcomes.add(error?.code ?? command.name);

    const violations = listViolatedInvariants({
      ...services,
      error,
      previousTables,
      tables: readTables(database),
      keychainHash: await secureStorage.getPinHash(),
    });
    if (violations.length > 0) {
      throw new Error(
        `step ${stepIndex} of seed ${SEED}, ${command.name} with ${JSON.stringify(args)}, violates: ${violations.join('; ')}`,
      );
    }
  }
  return [...outcomes];
};

test('a random walk over every command keeps the invariants', async () => {
  const { services } = await createFamily({
    habits: [6, 13, 21].map(dayCount => ({
      pastCounts: repeatCount(1, dayCount),
    })),
  });

  const expectedOutcomes = [
    ...STEPS.map(({ command }) => command.name),
    'dateChanged',
    'freeLimitReached',
    'invalidInput',
    'notFound',
  ];

  const outcomes = await runWalk(services, 1500);

  expect(expectedOutcomes.filter(name => !outcomes.includes(name))).toEqual([]);
});

// A deletion or a lapsed subscription would move a walk away from its limit.
const editStepArbitrary = stepArbitrary.filter(({ command }) =>
  /^(create|update|pause|resume|swap)/.test(command.name),
);

test('a random walk from 20 children keeps the invariants', async () => {
  const children = Object.fromEntries(
    Array.from({ length: 20 }, (_, index) => [`Child ${index}`, [{}]]),
  );
  const { services } = await createFamily({ children, isPro: true });

  expect(await runWalk(services, 100, editStepArbitrary)).toContain(
    'tooManyChildren',
  );
});

test('a random walk from 100 habits keeps the invariants', async () => {
  const habits = Array(100).fill({});
  const { services } = await createFamily({ habits, isPro: true });

  expect(await runWalk(services, 100, editStepArbitrary)).toContain(
    'tooManyHabits',
  );
});
