import { expect } from '@playwright/test';
import axe from 'axe-core';

/** Lists visible text that is cut off at the side of the window or of its own box. */
export function listOverflowingTexts(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = left < -1 || right > window.innerWidth + 1;
        return width > 0 && element.textContent && (isOutside || element.scrollWidth > width + 2);
      })
      .map((element) => element.textContent),
  );
}

async function listSeriousAxeFindings(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function expectAccessibleLayout(page) {
  await page.evaluate(() => Promise.all(document.getAnimations().map(({ finished }) => finished)));
  expect(await page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth)).toBe(
    0,
  );
  expect(await listOverflowingTexts(page)).toEqual([]);
  expect(await listSeriousAxeFindings(page)).toEqual([]);
}
