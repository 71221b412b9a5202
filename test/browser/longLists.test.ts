import type { Page } from 'playwright-core';
import { generateData } from '../../benchmark/data/generateData';
import { openPhone } from './harness/openPhone';
import { waitUntilIdle } from './harness/waitUntilIdle';

/** A step is shorter than the space between two cards, and all steps are longer than one card. */
const SCROLL_STEP = { points: 10, count: 20 };

async function countCardsAtEachStep(page: Page): Promise<number[]> {
  const cardCounts = [];
  await page.mouse.move(195, 600);
  for (let index = 0; index < SCROLL_STEP.count; index += 1) {
    await page.mouse.wheel(0, SCROLL_STEP.points);
    // The list adds rows in batches, 50 ms apart.
    await page.waitForTimeout(200);
    await waitUntilIdle(page);
    cardCounts.push(await page.getByRole('button', { name: /^WO-/ }).count());
  }
  return cardCounts;
}

test('mounts only the order cards near the viewport, wherever the scrolling stops', async () => {
  const data = generateData({ seed: 1, role: 'office', entryCount: 2_000, today: '2027-01-13' });
  const { page } = await openPhone({ data });

  const cardCounts = await countCardsAtEachStep(page);

  expect(Math.max(...cardCounts)).toBeLessThan(30);
});
