import { DESKTOP, expect, test, TODAY, workout } from './fixtures';

test('the card is a PNG 1080 pixels wide, and falls back to text', async ({ app, page }) => {
  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  await page.setViewportSize(DESKTOP);
  await app.start({ workouts: [workout(TODAY, 'legs')] });
  await app.tap('tab-week', 'week-share', 'share-card');
  await expect(shareSheet.getByRole('img')).toHaveJSProperty('naturalWidth', 1080);

  await shareSheet.getByRole('button').click();
  await page.getByLabel('Card rendering fails').check();
  await app.tap('share-card');
  await expect(shareSheet).toContainText('1 session · 135 kcal');
});
