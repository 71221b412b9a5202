import { screen } from '@testing-library/react-native';
import { startEmployeePhone, startOfficePhone } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { getShownCodeText, openApp, openAppAtScan } from '../screens/transfer/transferApp';

async function scanCodeOfOffice() {
  const officePhone = await startOfficePhone();
  await officePhone.createOrder();
  await (await openApp(officePhone)).openHandOut();
  const codeText = getShownCodeText();

  const employee = await openAppAtScan(await startEmployeePhone());
  await employee.showCode(codeText);
  return employee;
}

test('previews 3 operations when the employee scans the code', async () => {
  await scanCodeOfOffice();

  expect(screen.getByRole('heading', { name: '3 operations' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Strip out|Tiling|Fit fixtures)$/)).toHaveLength(3);
});

test('creates the order with the status received on Import', async () => {
  const employee = await scanCodeOfOffice();

  await pressControl('Import');

  expect(employee.getData().orders).toMatchObject([
    { order: { title: 'Bathroom renovation', status: 'received' } },
  ]);
});
