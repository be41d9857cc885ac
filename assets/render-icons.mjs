// Renders the icons and the splash image from logo.svg, whose <rect> is the tile and whose <path>
// elements are the seedling.
// Usage: CHROMIUM_PATH=$(which chromium) node assets/render-icons.mjs
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

const IMAGE_SIZE_PX = 1024;

const HIDDEN_TILE_CSS = 'rect { display: none }';
/** A launcher shows the central 72 of an adaptive icon's 108 dp, and may mask all but 66. */
const ADAPTIVE_ICON_CSS = `${HIDDEN_TILE_CSS} svg { scale: ${66 / 108} }`;

const CSS_BY_FILE_NAME = {
  // iOS rounds the corners itself, and allows transparency only in the dark icon.
  'icon.png': 'rect { rx: 0 }',
  'ios-icon-dark.png': HIDDEN_TILE_CSS,
  'ios-icon-tinted.png': 'rect { rx: 0; fill: black } svg { filter: grayscale(1) }',
  'android-icon-foreground.png': ADAPTIVE_ICON_CSS,
  'android-icon-monochrome.png': `${ADAPTIVE_ICON_CSS} svg { filter: brightness(0) }`,
  'splash.png': '',
};

const logo = readFileSync(new URL('logo.svg', import.meta.url), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
  writeFileSync(
    new URL(fileName, import.meta.url),
    await page.screenshot({ omitBackground: true }),
  );
}
await browser.close();
