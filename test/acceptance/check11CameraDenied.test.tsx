import { screen } from '@testing-library/react-native';
import { readSample } from '../factories/samples';
import { startEmployeePhone } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { openAppAtScan, toFile } from '../screens/transfer/transferApp';

async function openScanWithDeniedCamera() {
  const phone = await startEmployeePhone();
  phone.services.qrScanner.configureCamera({ permission: 'denied' });
  return openAppAtScan(phone);
}

test('shows the explanation, Open Settings and Choose file when the camera is denied', async () => {
  await openScanWithDeniedCamera();

  expect(screen.getByText(/Craftslip needs the camera to read a code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('imports an order from a file when the camera is denied', async () => {
  const employee = await openScanWithDeniedCamera();

  await employee.chooseFiles(toFile(readSample('order')));
  await pressControl('Import');

  expect(employee.getData().orders).toHaveLength(1);
});
