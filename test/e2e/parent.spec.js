const {
  clickButton,
  completeFirstRun,
  expect,
  getTile,
  openDashboard,
  test,
} = require('./fixtures');

test('a parent subscribes and plants a template', async ({ page }) => {
  await completeFirstRun(page);
  await openDashboard(page);
  await page.getByTestId('add-habit').click();
  await page.getByTestId('add-habit-template').click();

  await clickButton(page, 'Subscribe');
  await page.getByTestId('add-habit-template').click();
  await clickButton(page, 'Drink water');
  await page.getByTestId('habit-save').click();

  await expect(
    page.getByText('Your free trial ends on Friday, January 15.'),
  ).toBeVisible();
  await page.getByTestId('dashboard-exit').click();
  await expect(getTile(page, 'Drink water')).toContainText('0 of 5');
});

test.describe('with the sample family', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?scenario=family');
    await openDashboard(page);
  });

  const openEditor = (page, title) =>
    page.getByTestId('habit-row').filter({ hasText: title }).click();

  test('Insights shows the share of each day that was done', async ({
    page,
  }) => {
    await page.getByRole('tab', { name: 'Insights' }).click();

    await expect(page.getByLabel('Thursday, January 7: 83%')).toBeVisible();
  });

  test('a schedule without today makes the plant rest', async ({ page }) => {
    await openEditor(page, 'Make my bed');
    await page.getByTestId('schedule-mode-custom').click();
    await page.getByTestId('schedule-day-1').click();
    await page.getByTestId('habit-save').click();
    await page.getByTestId('dashboard-exit').click();

    await expect(getTile(page, 'Make my bed')).toContainText('Rest day');
  });

  test('a paused and resumed habit keeps its streak', async ({ page }) => {
    await openEditor(page, 'Make my bed');
    await page.getByTestId('habit-pause').click();
    await openEditor(page, 'Make my bed');
    await page.getByTestId('habit-resume').click();
    await page.getByTestId('dashboard-exit').click();

    await expect(
      getTile(page, 'Make my bed').getByTestId('current-streak'),
    ).toHaveText('4');
  });

  test('Delete all data leads to first run, also after a reload', async ({
    page,
  }) => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await clickButton(page, 'Delete all data');
    await page.getByTestId('dialog-confirm').click();

    await expect(page.getByTestId('welcome-continue')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('welcome-continue')).toBeVisible();
  });
});
