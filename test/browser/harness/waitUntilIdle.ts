import type { Page } from 'playwright-core';

const IDLE_FRAME_COUNT = 5;
/** A spinner never stops. */
const MAX_FRAME_COUNT = 90;

/** Waits until the fonts are loaded, and layout and animations no longer change the page. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async limits => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => {
        idleFrameCount = 0;
      });
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });

      for (let frame = 0; frame < limits.max && idleFrameCount < limits.idle; frame += 1) {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        idleFrameCount += 1;
      }
      observer.disconnect();
    },
    { idle: IDLE_FRAME_COUNT, max: MAX_FRAME_COUNT },
  );
}
