import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { nanaRose } from '../support/portfolios';

test.use({ viewport: { width: 1180, height: 820 } });

test("a tablet's list scrolls to the open portfolio", async ({ app }) => {
  const portfolios = Array.from({ length: 12 }, (_, index) => ({
    ...nanaRose,
    id: `family-${index}`,
    name: `Family ${index}`,
    shareId: randomUUID(),
  }));

  await app.open('/portfolios/family-9', { portfolios });

  await expect(app.page.getByRole('button', { name: /^Family 9/ })).toBeInViewport({ ratio: 0.9 });
});
