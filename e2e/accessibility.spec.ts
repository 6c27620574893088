import axe from 'axe-core';

import { tour } from '../dev/tools/tour';
import { expect, test, TODAY } from './fixtures';

async function findProblems() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`),
  );

  const isOneOfSeven = (control) => control.parentElement.children.length === 7;
  for (const control of document.querySelectorAll(
    'input, textarea, button, [aria-checked], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (
      control.checkVisibility() &&
      (height < 43.9 || width < (isOneOfSeven(control) ? 36 : 43.9))
    ) {
      problems.push(
        `small target, ${width} by ${height}: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }
  for (const text of document.querySelectorAll('[dir=auto]:not([aria-hidden])')) {
    const isClipped =
      text.scrollWidth > text.clientWidth + 1 || text.getBoundingClientRect().right > innerWidth;
    if (isClipped) problems.push(`clipped: ${text.textContent}`);
    if (/\b1 \w*(day|session|week|time)s|{{|undefined|NaN/.test(text.textContent))
      problems.push(`garbled: ${text.textContent}`);
  }
  return problems;
}

for (const [locale, appearance, width, height] of [
  ['en-US', 'dark', 320, 568],
  ['ko-KR', 'light', 390, 844],
]) {
  test.describe(`${locale}, ${appearance}, ${width} wide`, () => {
    test.use({ locale, viewport: { width, height } });

    test('no screen has an axe violation, a small target or clipped text', async ({
      app,
      page,
    }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      await page.addInitScript(
        `${axe.source}; localStorage.preferences ??= '${JSON.stringify({ appearance })}'`,
      );
      await app.install();
      const problems = [];
      await tour(page, TODAY, async (name) => {
        problems.push(
          ...(await page.evaluate(findProblems)).map((problem) => `${name}: ${problem}`),
        );
      });
      expect(problems).toEqual([]);
    });
  });
}

test('a sheet moves into place unless motion is reduced', async ({ app, page }) => {
  await app.start();
  await app.tap('home-recovery');
  await expect(page.getByRole('dialog')).toHaveCSS('animation-duration', '0.18s');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await app.tap('home-recovery');
  await expect(page.getByRole('dialog')).toHaveCSS('animation-name', 'none');
});
