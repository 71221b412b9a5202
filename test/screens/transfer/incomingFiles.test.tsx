import { act, screen } from '@testing-library/react-native';
import { createProfile } from '../../../src/store/profile/profileThunks';
import { readSample } from '../../factories/samples';
import { startEmployeePhone, startOfficePhone, startPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { advanceTimers } from '../../renderApp';
import { openApp, toFile } from './transferApp';

const ORDER_FILE = toFile(readSample('order'));
const PREVIEW_HEADING = 'New work order · WO-0012';

test('previews an attachment that started the app', async () => {
  const phone = await startEmployeePhone();
  phone.services.incomingFiles.openFile(ORDER_FILE);

  await openApp(phone);

  expect(screen.getByText(PREVIEW_HEADING)).toBeOnTheScreen();
});

test('previews an attachment once Welcome is finished', async () => {
  const app = await openApp(await startPhone());
  await app.openAttachment(ORDER_FILE);

  await act(() => app.dispatch(createProfile({ role: 'employee', displayName: 'Alex' })));
  await advanceTimers();

  expect(screen.getByText(PREVIEW_HEADING)).toBeOnTheScreen();
});

describe('while the app runs', () => {
  test('opens the imported order', async () => {
    const app = await openApp(await startEmployeePhone());
    await app.openAttachment(ORDER_FILE);

    await pressControl('Import');

    expect(screen.getByRole('heading', { name: 'WO-0012' })).toBeOnTheScreen();
  });

  test('does not ask for the camera', async () => {
    const app = await openApp(await startEmployeePhone());

    await app.openAttachment(ORDER_FILE);

    expect(app.services.qrScanner.getPermissionRequestCount()).toBe(0);
  });

  test('refuses any other file', async () => {
    const app = await openApp(await startEmployeePhone());

    await app.openAttachment(toFile('%PDF-1.7', 'invoice.pdf'));

    expect(screen.getByText('This file is not a work order')).toBeOnTheScreen();
  });

  test('previews a second attachment after the first is imported', async () => {
    const app = await openApp(await startOfficePhone());
    await app.openAttachment(ORDER_FILE);
    await app.openAttachment(toFile(readSample('times')));

    await pressControl('Import');

    expect(screen.getByText('3 new entries')).toBeOnTheScreen();
  });

  test('does not open an order twice when it is already in front', async () => {
    const app = await openApp(await startEmployeePhone());
    await app.openAttachment(ORDER_FILE);
    await pressControl('Import');
    await app.openAttachment(ORDER_FILE);
    await pressControl('Update');

    await pressControl('Back');

    expect(screen.getByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
  });

  test('keeps the text of an open form', async () => {
    const app = await openApp(await startOfficePhone());
    await pressControl('Create order');
    await app.user.paste(screen.getByLabelText('Title'), 'Roof repair');
    await app.openAttachment(ORDER_FILE);
    await pressControl('Import');

    await pressControl('Back');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Roof repair');
  });
});
