import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { buildShareLink } from '@/domain/formats/share-link';
import {
  MAX_NOTE_LENGTH,
  MAX_PORTFOLIO_NAME_LENGTH,
  MAX_QR_CODE_BYTES,
} from '@/domain/util/limits';

import { buildPlan, buildPortfolio } from '../../test/support/builders';
import { hashSha256 } from '../../test/support/stored-records';
import { test } from '../support/fixtures';

const JPEG_OPTIONS = { height: 1600, quality: 0.6 };

function getLinkLength(portfolio) {
  return buildShareLink(portfolio, '2027-01-09').length;
}

/** Adds incompressible notes, one character at a time, while the link fits in `maxByteCount`. */
function buildLargestPortfolio(maxByteCount) {
  let portfolio = buildPortfolio({ plans: [] });
  for (let planIndex = 0; ; planIndex++) {
    const previousPlans = portfolio.grandchildren[0].plans;
    for (let noteLength = 1; noteLength <= MAX_NOTE_LENGTH; noteLength++) {
      const note = hashSha256(`${planIndex}`).slice(0, noteLength);
      const candidate = buildPortfolio({
        plans: [...previousPlans, buildPlan({ id: `${planIndex}`, note })],
      });
      if (getLinkLength(candidate) > maxByteCount) return portfolio;
      portfolio = candidate;
    }
  }
}

async function openImageSheet(app, portfolio) {
  await app.open('/edit/family/share', { portfolios: [portfolio] });
  await app.press('share.image');
}

async function convertToJpeg(page, png) {
  const bytes = await page.evaluate(
    async ({ pngBytes, height, quality }) => {
      const bitmap = await createImageBitmap(new Blob([pngBytes]));
      const width = Math.round((bitmap.width * height) / bitmap.height);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    { pngBytes: new Uint8Array(png), ...JPEG_OPTIONS },
  );
  return { name: 'code.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) };
}

for (const byteCount of [300, 1660, MAX_QR_CODE_BYTES]) {
  test(`decodes the image of a ${byteCount}-byte link after JPEG compression`, async ({
    app: parent,
    launchDevice,
  }) => {
    const portfolio = buildLargestPortfolio(byteCount);
    expect(getLinkLength(portfolio)).toBeGreaterThan(byteCount - 10);
    await openImageSheet(parent, portfolio);
    const download = parent.page.waitForEvent('download');
    await parent.press('share.sendImage');
    const jpeg = await convertToJpeg(parent.page, await readFile(await (await download).path()));

    const grandparent = await launchDevice();
    await grandparent.open('/scan');
    await grandparent.chooseFile('scan.chooseImage', jpeg);

    await expect(grandparent.getText('Import')).toBeVisible();
  });
}

for (const character of ['W', 'b', '祖', '👵']) {
  test(`fits the longest name of "${character}" into the image`, async ({ app }) => {
    const name = character.repeat(MAX_PORTFOLIO_NAME_LENGTH / character.length);
    await openImageSheet(app, buildPortfolio({ name }));
    const image = app.page.getByLabel(app.t('codeImage.label'));

    const titleBox = await image.getByText(`For ${name}`).boundingBox();

    expect(titleBox.width).toBeLessThan((await image.boundingBox()).width);
  });
}
