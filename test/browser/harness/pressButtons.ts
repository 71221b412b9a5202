import type { BrowserPhone } from './openPhone';
import { waitUntilIdle } from './waitUntilIdle';

/** Presses each button in turn. Of several with one name, it presses the one on the top screen. */
export async function pressButtons({ page }: BrowserPhone, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).last().click();
    await waitUntilIdle(page);
  }
}
