import { startPhonesWithOrder } from '../factories/testPhone';
import { openPhone } from './harness/openPhone';
import { pressButtons } from './harness/pressButtons';

async function openStartPicker(uses24HourClock = true) {
  const { employee } = await startPhonesWithOrder();
  const phone = await openPhone({
    data: employee.getData(),
    width: 320,
    locale: { uses24HourClock },
  });
  await pressButtons(phone, /Miller family/, 'Add entry', /^Start,/);
  const getStartLabel = () =>
    phone.page.getByRole('button', { name: /^Start,/ }).getAttribute('aria-label');
  return { phone, sheet: phone.page.getByRole('dialog'), getStartLabel };
}

test('sets the time that is tapped on the clock face', async () => {
  const { phone, sheet, getStartLabel } = await openStartPicker();

  await sheet.getByText('7', { exact: true }).click({ force: true });
  await sheet.getByText('45', { exact: true }).click({ force: true });
  await pressButtons(phone, 'OK');

  expect(await getStartLabel()).toBe('Start, 07:45');
});

test('sets the time that is typed', async () => {
  const { phone, sheet, getStartLabel } = await openStartPicker();

  await pressButtons(phone, 'Type the time');
  await sheet.getByRole('textbox').fill('1605');
  await pressButtons(phone, 'OK');

  expect(await getStartLabel()).toBe('Start, 16:05');
});

test.each([
  { meridiem: 'AM', hour: '12' },
  { meridiem: 'AM', hour: '7' },
  { meridiem: 'PM', hour: '12' },
  { meridiem: 'PM', hour: '7' },
])('sets $hour:45 $meridiem on the 12-hour clock face', async ({ meridiem, hour }) => {
  const { phone, sheet, getStartLabel } = await openStartPicker(false);

  await sheet.getByText(meridiem).click({ force: true });
  await sheet.getByText(hour, { exact: true }).click({ force: true });
  await sheet.getByText('45', { exact: true }).click({ force: true });
  await pressButtons(phone, 'OK');

  expect(await getStartLabel()).toBe(`Start, ${hour}:45\u00a0${meridiem}`);
});

test('refuses a typed time that does not exist', async () => {
  const { phone, sheet } = await openStartPicker();

  await pressButtons(phone, 'Type the time');
  await sheet.getByRole('textbox').fill('27');
  await pressButtons(phone, 'OK');

  expect(await sheet.getByRole('alert').textContent()).toContain('Enter a time like 7:30 or 730');
});
