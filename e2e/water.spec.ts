import { expect, test, TODAY } from './fixtures';

test('twenty quick taps store twenty water entries', async ({ app, page }) => {
  await app.start();
  await app.id('home-water-add').click({ clickCount: 20 });
  await expect(app.id('home-water')).toHaveText('5,000 / 2,000 ml');
  await page.reload();
  await app.tap('home-water-open');
  await expect(app.id('water-entry')).toHaveCount(20);
});

test('a swipe deletes a water entry, and Undo brings it back with its time', async ({
  app,
  page,
}) => {
  await app.start({ water: [300, 400].map((amountMl) => ({ date: TODAY, amountMl })) });
  await app.tap('home-water-open');
  const { y } = await app.id('water-entry').last().boundingBox();
  await page.mouse.move(280, y + 30);
  await page.mouse.down();
  await page.mouse.move(90, y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(app.id('water-entry')).toContainText(['400 ml']);
  await expect(app.id('water-total')).toHaveText('400 / 2,000 ml');
  await app.button('Undo').click();
  await expect(app.id('water-entry')).toContainText(['400 ml7:20 AM', '300 ml7:00 AM']);
});

test('the water goal is typed over, and the chosen look survives a reload', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tap('tab-settings', 'theme-light', 'accent-rose', 'settings-water-goal');
  await expect(app.id('sheet-field')).toHaveJSProperty('selectionStart', 0);
  await expect(app.id('sheet-field')).toHaveJSProperty('selectionEnd', 4);
  await page.keyboard.type('2500\n');
  await expect(app.id('settings-water-goal')).toContainText('2,500 ml');
  await page.reload();
  await expect(app.id('home-water')).toHaveText('0 / 2,500 ml');
  await expect(app.id('home-log')).toHaveCSS('background-color', 'rgb(179, 36, 86)');
});
