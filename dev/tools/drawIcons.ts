import { chromium } from '@playwright/test';
import { LOGO } from '@restbeat/mobile/src/theme/logo';
import { paletteOf } from '@restbeat/mobile/src/theme/palette';
import { join } from 'node:path';

import { launchOptions } from './chromium';

const { ground, accent, text } = paletteOf('dark', 'ember');
const COLORED = { moon: accent, pulse: text, behind: 'none', pixels: 1024 };
const WHITE = { ...COLORED, moon: 'white', pulse: 'white' };

/** `share` is how much of the picture's width the logo takes. */
const ICONS = {
  icon: { ...COLORED, behind: ground, share: 0.66 },
  'adaptive-icon': { ...COLORED, share: 0.5 },
  'monochrome-icon': { ...WHITE, share: 0.5 },
  'notification-icon': { ...WHITE, pixels: 96, share: 0.92 },
  'splash-icon': { ...COLORED, share: 0.9 },
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  for (const [name, { moon, pulse, behind, pixels, share }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`
      <body style="display: grid; place-items: center; height: 100vh; margin: 0; background: ${behind}">
        <svg viewBox="${LOGO.viewBox}" width="${pixels * share}">
          <path d="${LOGO.moon}" fill="${moon}" />
          <path d="${LOGO.pulse}" fill="none" stroke="${pulse}" stroke-width="${LOGO.pulseWidth}"
                stroke-linecap="round" stroke-linejoin="round" />
        </svg>
      </body>`);
    await page.screenshot({
      path: join(__dirname, `../../apps/mobile/assets/${name}.png`),
      omitBackground: behind === 'none',
    });
  }
  await browser.close();
}

void drawIcons();
