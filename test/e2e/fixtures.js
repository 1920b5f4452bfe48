const { expect, test: baseTest } = require('@playwright/test');

const PIN = '1234';

/** Fails a test on a console error or a request that leaves the preview. */
const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(message.text());
      }
    });
    page.on('request', request => {
      if (
        request.url().startsWith('http') &&
        !request.url().startsWith(baseURL)
      ) {
        problems.push(`request to ${request.url()}`);
      }
    });
    // Mid-morning, so that no run crosses midnight.
    await page.clock.setSystemTime(new Date(2027, 0, 8, 10));
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

const enterPin = async page => {
  for (const digit of PIN) {
    await page.getByTestId(`pin-key-${digit}`).click();
  }
};

const completeFirstRun = async page => {
  await page.goto('/');
  await page.getByTestId('welcome-continue').click();
  await page.getByTestId('child-name-input').fill('Ada');
  await page.getByTestId('child-save').click();
  await enterPin(page);
  await enterPin(page);
  await page.getByTestId('biometric-skip').click();
};

const openDashboard = async page => {
  await page.getByTestId('parent-lock').click();
  await enterPin(page);
};

/** From the Dashboard. A count habit gets the default target of 5. */
const createHabit = async (page, { title, isCount = false }) => {
  await page.getByTestId('add-habit').click();
  await page.getByTestId('add-habit-custom').click();
  await page.getByTestId('habit-title-input').fill(title);
  if (isCount) {
    await page.getByRole('radio', { name: 'Count' }).click();
  }
  await page.getByTestId('habit-save').click();
};

const clickButton = (page, name) => page.getByRole('button', { name }).click();

const getTile = (page, title) =>
  page.getByTestId('habit-tile').filter({ hasText: title });

module.exports = {
  clickButton,
  completeFirstRun,
  createHabit,
  expect,
  getTile,
  openDashboard,
  test,
};
