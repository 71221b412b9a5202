import type { Locator, Page } from 'playwright-core';
import { waitUntilIdle } from './waitUntilIdle';

const SWIPE_STEP_COUNT = 12;
/** Far enough from the edge to be on a slider's handle. */
const SWIPE_START_INSET = 28;

export interface Point {
  x: number;
  y: number;
}

/** Moves one finger through `points`, which are relative to the page. */
export async function dragFinger(page: Page, points: Point[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
  await waitUntilIdle(page);
}

/** Swipes across `element` from the opposite edge, by `distance` points or its whole width. */
export async function swipeElement(
  element: Locator,
  direction: 'left' | 'right',
  distance?: number,
): Promise<void> {
  await element.scrollIntoViewIfNeeded();
  await waitUntilIdle(element.page());
  const box = await element.boundingBox();
  if (!box) {
    throw new Error(`element ${element} is not visible`);
  }
  const sign = direction === 'right' ? 1 : -1;
  const startX = box.x + box.width / 2 - sign * (box.width / 2 - SWIPE_START_INSET);
  const stepLength = (sign * (distance ?? box.width - SWIPE_START_INSET)) / SWIPE_STEP_COUNT;
  const points = Array.from({ length: SWIPE_STEP_COUNT + 1 }, (_, stepIndex) => ({
    x: startX + stepIndex * stepLength,
    y: box.y + box.height / 2,
  }));
  await dragFinger(element.page(), points);
}
