const {
  clickButton,
  completeFirstRun,
  createHabit,
  expect,
  getTile,
  openDashboard,
  test,
} = require('./fixtures');

test.beforeEach(async ({ page }) => {
  await completeFirstRun(page);
  await openDashboard(page);
  await createHabit(page, { title: 'Brush teeth' });
  await createHabit(page, { title: 'Drink water', isCount: true });
  await page.getByTestId('dashboard-exit').click();
});

test('taps survive a reload', async ({ page }) => {
  await getTile(page, 'Brush teeth').click();
  await getTile(page, 'Drink water').click({ clickCount: 3 });

  await page.reload();

  await expect(
    getTile(page, 'Brush teeth').getByTestId('current-streak'),
  ).toHaveText('1');
  await expect(getTile(page, 'Drink water')).toContainText('3 of 5');
});

test('rapid taps during the animations are all counted', async ({ page }) => {
  await getTile(page, 'Drink water').click({ clickCount: 12 });

  await expect(getTile(page, 'Drink water')).toContainText('12 of 5');
});

test('a long-press removes one from the count', async ({ page }) => {
  await getTile(page, 'Drink water').click({ clickCount: 3 });

  await getTile(page, 'Drink water').click({ delay: 1500 });

  await expect(getTile(page, 'Drink water')).toContainText('2 of 5');
});

test('plants keep their position when the garden blooms', async ({ page }) => {
  const expectedBounds = await getTile(page, 'Drink water').boundingBox();

  await getTile(page, 'Brush teeth').click();
  await getTile(page, 'Drink water').click({ clickCount: 5 });

  await expect(page.getByText('All in bloom!')).toBeVisible();
  expect(await getTile(page, 'Drink water').boundingBox()).toEqual(
    expectedBounds,
  );
});

test('a habit completed on 22 consecutive days graduates', async ({ page }) => {
  // The panel with "Next day" needs a wide window.
  await page.setViewportSize({ width: 1000, height: 900 });

  for (let day = 1; day <= 21; day += 1) {
    await getTile(page, 'Brush teeth').click();
    if (day === 7 || day === 14) {
      await expect(page.getByText(`${day} days in a row!`)).toBeVisible();
      await page.getByTestId('celebration-dismiss').click();
    }
    await clickButton(page, 'Next day');
  }
  await getTile(page, 'Brush teeth').click();

  await expect(page.getByText('Brush teeth is part of you now!')).toBeVisible();
  await page.getByTestId('celebration-dismiss').click();
  await openDashboard(page);
  const row = page.getByTestId('habit-row').filter({ hasText: 'Brush teeth' });
  await expect(row).toContainText('Graduated');
  await expect(row.getByTestId('best-streak')).toHaveText('22');
});
