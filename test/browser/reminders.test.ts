import { openPhone } from './harness/openPhone';
import { swipeElement } from './harness/touch';

test('a swipe reveals the button that deletes a reminder', async () => {
  const { page, evaluate } = await openPhone({ data: 'employee' });
  await page.getByRole('tab', { name: 'Reminders' }).click();

  await swipeElement(page.getByRole('button', { name: /^Take a break/ }), 'left');
  await page.getByRole('button', { name: 'Delete Take a break' }).click();
  await page.getByText('Reminder deleted').waitFor();

  const titles = await evaluate(({ store }) =>
    store.getState().data.reminders.map(({ title }) => title),
  );
  expect(titles).toEqual(['Send today’s times', 'Pick up tile adhesive']);
});
