import { expect } from '@playwright/test';

import { editorScenes } from './editor-scenes';
import { printScenes } from './print-scenes';
import { securitySearchScenes } from './security-search-scenes';
import { sendingScenes } from './sending-scenes';
import { settingsScenes } from './settings-scenes';
import { sharingScenes } from './sharing-scenes';
import { transactionScenes } from './transaction-scenes';
import { versionScenes } from './version-scenes';
import { viewerScenes } from './viewer-scenes';
import { test } from '../support/fixtures';
import { listOverflowingTexts } from '../support/screen-checks';

const RENDER_DELAY_MS = 400;

/** Screens scroll inside a fixed frame, so Playwright's fullPage option would capture only the top. */
async function growViewportToContent(page) {
  const hiddenHeight = await page.evaluate(() => {
    const root = document.querySelector('[aria-modal]') ?? document.body;
    const scrollViews = [...root.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
}

for (const [name, showScene] of Object.entries({
  ...viewerScenes,
  ...printScenes,
  ...editorScenes,
  ...securitySearchScenes,
  ...transactionScenes,
  ...sendingScenes,
  ...sharingScenes,
  ...versionScenes,
  ...settingsScenes,
})) {
  test(name, async ({ app }, { project }) => {
    await showScene(app);
    await app.page.waitForTimeout(RENDER_DELAY_MS);
    await growViewportToContent(app.page);
    await app.page.waitForTimeout(RENDER_DELAY_MS);

    await app.page.screenshot({
      path: `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`,
    });

    expect(await listOverflowingTexts(app.page)).toEqual([]);
  });
}
