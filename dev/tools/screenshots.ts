import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { launchOptions } from './chromium';
import { serve } from './serve';
import { tour } from './tour';

const TODAY = '2027-01-07';

const { values: options } = parseArgs({
  options: {
    locale: { type: 'string', default: 'en' },
    size: { type: 'string', default: '390x844' },
    theme: { type: 'string', default: 'dark' },
  },
});

async function takeScreenshots(): Promise<void> {
  const { locale, size, theme } = options;
  const [width = 0, height = 0] = size.split('x').map(Number);
  const folder = join('screenshots', `${locale}-${size}-${theme}`);
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({
    locale,
    viewport: { width, height },
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  await page.addInitScript(
    (appearance) =>
      localStorage.setItem(
        'preferences',
        JSON.stringify({ ...JSON.parse(localStorage.getItem('preferences') ?? '{}'), appearance }),
      ),
    theme,
  );
  await page.clock.install({ time: `${TODAY}T17:30` });
  await page.goto(await serve());

  let count = 0;
  await tour(page, TODAY, async (name) => {
    await page.screenshot({
      path: join(folder, `${String(++count).padStart(2, '0')}-${name}.png`),
    });
  });
  await browser.close();
  console.log(`${count} screenshots in ${folder}`);
}

void takeScreenshots();
