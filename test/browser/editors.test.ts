import { openPhone } from './harness/openPhone';
import { pressButtons } from './harness/pressButtons';
import { swipeElement } from './harness/touch';

test('removes an operation that is swiped to the left and deleted', async () => {
  const phone = await openPhone({ data: 'office' });
  await pressButtons(phone, /Garden wall/, 'Edit');
  const operations = phone.page.getByRole('button', { name: /h planned$/ });

  await swipeElement(operations.first(), 'left', 120);
  await pressButtons(phone, 'Delete Foundation');

  expect(await operations.allInnerTexts()).toEqual([expect.stringContaining('Bricklaying')]);
});

test('removes a material that is swiped to the left and deleted', async () => {
  const phone = await openPhone({ data: 'employee' });
  await pressButtons(phone, /Miller family/, /^Tiling, Today/);
  const materials = phone.page.getByRole('button', { name: /^(Floor tiles|Tile adhesive), / });

  await swipeElement(materials.first(), 'left', 120);
  await pressButtons(phone, 'Delete Floor tiles');

  expect(await materials.allInnerTexts()).toEqual([expect.stringContaining('Tile adhesive')]);
});

test('scrolls to Add material when the snackbar of a stopped timer opens the entry', async () => {
  const phone = await openPhone({ data: 'employee' });
  await pressButtons(phone, /^Continue Tiling/);
  await phone.evaluate(({ services }) => services.clock.advanceMinutes(30));

  await pressButtons(phone, 'Stop timer', 'Add note or materials');

  const rowBox = await phone.page.getByRole('button', { name: 'Add material' }).boundingBox();
  const footerBox = await phone.page.getByRole('button', { name: 'Save entry' }).boundingBox();
  expect(Number(rowBox?.y) + Number(rowBox?.height)).toBeLessThan(Number(footerBox?.y));
});
