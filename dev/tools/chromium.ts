import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first, as it opens pages much faster.
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const found =
    process.env.CHROMIUM_PATH ?? [...onPath, ...MAC_APPS].find((path) => existsSync(path));
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return found;
}

/** Playwright drives the installed Chromium and downloads none of its own. */
export const launchOptions = { executablePath: findChromium(), args: ['--disable-gpu'] };
