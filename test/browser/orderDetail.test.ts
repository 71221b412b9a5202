import { openPhone } from './harness/openPhone';
import { swipeElement } from './harness/touch';

test('marks an order invoiced when the slider is dragged to its end', async () => {
  const { page } = await openPhone({ data: 'office' });
  await page.getByText('Roof repair').click();
  await page.getByRole('button', { name: 'Mark invoiced' }).click();

  await swipeElement(page.getByText('Slide to mark invoiced').locator('..'), 'right');

  expect(await page.getByRole('status').textContent()).toBe('WO-0010 marked as invoiced');
});

test('deletes an entry that is swiped to the left and confirmed', async () => {
  const { page } = await openPhone({ data: 'employee' });
  await page.getByText('Leak search', { exact: true }).click();
  const entries = page.getByRole('button', { name: /^Find the leak, / });

  await swipeElement(entries.first(), 'left', 120);
  await page.getByRole('button', { name: 'Delete entry for Find the leak' }).click();
  await page.getByRole('button', { name: 'Delete entry', exact: true }).click();
  await page.getByText('Entry deleted').waitFor();

  expect(await entries.count()).toBe(1);
});
