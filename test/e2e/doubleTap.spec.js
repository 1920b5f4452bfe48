const {
  clickButton,
  expect,
  getTile,
  openDashboard,
  test,
} = require('./fixtures');

/** Stops the app's timers, so that the next tap is as fast as a double tap. */
const pauseTimers = page => page.clock.pauseAt(new Date(2027, 0, 8, 10, 30));

/** Unlike `click`, this does not wait until the element can receive the tap. */
const tapPosition = async (page, locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
};

test.beforeEach(({ page }) => page.goto('/?scenario=graduation'));

test('a double tap does not confirm a deletion', async ({ page }) => {
  await openDashboard(page);
  await page.getByTestId('habit-row').first().click();
  await pauseTimers(page);

  await clickButton(page, 'Delete habit');
  await tapPosition(page, page.getByTestId('dialog-confirm'));

  await expect(page.getByTestId('dialog-confirm')).toBeVisible();
});

test('a double tap does not dismiss a ceremony', async ({ page }) => {
  await getTile(page, 'Brush teeth').waitFor();
  await pauseTimers(page);

  await getTile(page, 'Brush teeth').click();
  await tapPosition(page, page.getByTestId('celebration-dismiss'));

  await expect(page.getByTestId('celebration-dismiss')).toBeVisible();
});
