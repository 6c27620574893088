import { DESKTOP, expect, test } from './fixtures';

test.use({ viewport: DESKTOP });

test('the panel loads a sample and moves the date, and sheets stay inside the phone', async ({
  app,
  page,
}) => {
  await app.install();
  await app.button('Eight weeks').click();
  await expect(app.id('home-suggestion')).toContainText('back, legs, arms, core');
  await app.button('Next day').click();
  await expect(app.id('home-suggestion')).toContainText('you’re rested');
  await app.tap('home-recovery');
  expect((await page.getByRole('dialog').boundingBox()).width).toBe(390);
  await app.button('None').click();
  await expect(app.id('onboarding-start')).toBeVisible();
});

test('a second tab says that the diary is open elsewhere', async ({ app, context, address }) => {
  await app.start();
  const second = await context.newPage();
  await second.goto(address);
  await expect(second.getByText('open in another tab')).toBeVisible();
});
