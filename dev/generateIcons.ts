import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';
import { REPOSITORY_DIRECTORY } from './environment';

// Renders the committed PNG icons from mark.svg. Run it with `npm run icons` after changing the mark.
const mark = readFileSync(join(REPOSITORY_DIRECTORY, 'server/src/auth/assets/mark.svg'), 'utf8');

const ICONS = [
  { path: 'app/src/assets/icon.png', size: 1024, css: 'rect { rx: 0 }' },
  { path: 'app/src/assets/adaptiveIconBackground.png', size: 512, css: 'rect { rx: 0 } g { display: none }' },
  // Android masks everything outside the central 61% of an adaptive icon.
  {
    path: 'app/src/assets/adaptiveIconForeground.png',
    size: 1024,
    css: 'rect { display: none } svg { scale: 0.68 }',
  },
  { path: 'app/src/assets/splashIcon.png', size: 512, css: '' },
  { path: 'server/src/auth/assets/mark.png', size: 112, css: '' },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { path, size, css } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
  await page.screenshot({ path: join(REPOSITORY_DIRECTORY, path), omitBackground: true });
}
await browser.close();
