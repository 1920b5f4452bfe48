import fc from 'fast-check';
import { createHabitFixture, DAILY, WEEKDAYS } from '../support/habitFixture';
import { ACTIONS, getLocalDay } from './streakActions';
import { StreakModel } from './streakModel';
import { SEED } from './seed';

const RUN_COUNT = 100;
const MIN_RUNS_PER_OUTCOME = 5;

// Shortly before a new year, each daylight-saving transition and a leap day.
const START_TIMES = [
  '2026-12-20T09:00',
  '2027-03-10T23:30',
  '2027-08-28T06:30',
  '2027-10-20T00:30',
  '2028-02-20T12:00',
];
const TIME_ZONES = [
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const goalArbitrary = fc.oneof(
  fc.constant({ kind: 'check', target: 1 }),
  fc.integer({ min: 1, max: 4 }).map(target => ({ kind: 'count', target })),
);

const scheduleArbitrary = fc
  .oneof(
    fc.constant(DAILY),
    fc.constant(WEEKDAYS),
    fc
      .subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })
      .map(days => ({ mode: 'custom', days })),
  )
  .map(schedule => ({ schedule }));

const exceptionArbitrary = fc.record({
  startOffset: fc.integer({ min: -14, max: 5 }),
  dayCount: fc.integer({ min: 1, max: 6 }),
  repeatWeeks: fc.constantFrom(0, 1, 2),
  isForAllChildren: fc.boolean(),
});

/** Generates a sequence of one step. A step is `[actionName, argument]`. */
const generateStep = (actionName, argumentArbitrary = fc.constant(null)) =>
  argumentArbitrary.map(argument => [[actionName, argument]]);

// Independent steps alone would almost never reach a milestone.
const completedDaysArbitrary = fc.integer({ min: 1, max: 16 }).map(dayCount =>
  Array(dayCount)
    .fill([['completeToday'], ['shiftClock', 24]])
    .flat(),
);

const stepsArbitrary = fc.oneof(
  { weight: 3, arbitrary: completedDaysArbitrary },
  { weight: 3, arbitrary: generateStep('tapPlant') },
  generateStep('longPressPlant'),
  generateStep('fixYesterday', fc.integer({ min: 0, max: 5 })),
  generateStep('editFields', goalArbitrary),
  generateStep('editFields', scheduleArbitrary),
  generateStep('setPaused', fc.constant(true)),
  { weight: 3, arbitrary: generateStep('setPaused', fc.constant(false)) },
  generateStep('addException', exceptionArbitrary),
  generateStep('stopException'),
  generateStep('deleteException'),
  generateStep('shiftClock', fc.integer({ min: -48, max: 48 })),
  generateStep('shiftClock', fc.integer({ min: -500, max: 500 })),
  generateStep('setTimeZone', fc.constantFrom(...TIME_ZONES)),
);

const scenarioArbitrary = fc.record({
  localTime: fc.constantFrom(...START_TIMES),
  fields: fc
    .tuple(goalArbitrary, scheduleArbitrary)
    .map(([goal, schedule]) => ({ ...goal, ...schedule })),
  steps: fc
    .array(stepsArbitrary, { maxLength: 120, size: 'max' })
    .map(sequences => sequences.flat()),
});

/** Compares the app with the model after each step. Returns each result. */
const runScenario = async ({ localTime, fields, steps }) => {
  const fixture = await createHabitFixture(fields, { localTime });
  const model = new StreakModel(getLocalDay(fixture.services.clock), fields);

  return steps.map(([actionName, argument]) => {
    ACTIONS[actionName]({ ...fixture, model }, argument);

    const expectedProgress = model.evaluateProgress();
    expect({
      ...fixture.getHabit(),
      milestoneDays: fixture.getMilestoneDays(),
    }).toMatchObject(expectedProgress);
    return expectedProgress;
  });
};

test('the stored progress equals the reference model after every action', async () => {
  const runs = [];

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      runs.push(await runScenario(scenario));
    }),
    { seed: SEED, numRuns: RUN_COUNT },
  );

  // The comparison proves little unless the scenarios reach these outcomes.
  const expectOutcome = isOutcome =>
    expect(
      runs.filter(run => run.some(isOutcome)).length,
    ).toBeGreaterThanOrEqual(MIN_RUNS_PER_OUTCOME);
  expectOutcome(({ status }) => status === 'graduated');
  expectOutcome(({ currentStreak }) => currentStreak >= 30);
  expectOutcome(
    ({ status, isDrooping }) => status === 'graduated' && isDrooping,
  );
});
