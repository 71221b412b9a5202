import { screen } from '@testing-library/react-native';
import type { OrderFormValues } from '../../../src/domain/orders/orderSchemas';
import { updateOrder } from '../../../src/store/orders/orderThunks';
import { buildOrderFormValues } from '../../factories/formValues';
import { readSample } from '../../factories/samples';
import { startEmployeePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { unwrap } from '../../factories/unwrap';
import { pressControl } from '../../pressControl';
import { openAppAtScan, toFile } from './transferApp';

describe('a new order', () => {
  async function previewSample() {
    const app = await openAppAtScan(await startEmployeePhone());
    await app.chooseFiles(toFile(readSample('order')));
    return app;
  }

  test('is previewed with its customer, site and due date', async () => {
    await previewSample();

    expect(
      screen.getByText('Familie Müller · Lindenstraße 14, Köln · due Fri 15 Jan'),
    ).toBeOnTheScreen();
  });

  test('is not stored after Cancel', async () => {
    const app = await previewSample();

    await pressControl('Cancel');

    expect(app.getData().orders).toEqual([]);
  });

  test('opens in Order detail after Import', async () => {
    await previewSample();

    await pressControl('Import');

    expect(screen.getByRole('heading', { name: 'WO-0012' })).toBeOnTheScreen();
  });

  test('ignores Cancel while it is being stored', async () => {
    const app = await previewSample();
    app.services.keyValueStore.setMany = () => new Promise(() => {});
    await pressControl('Import');

    await pressControl('Cancel');

    expect(screen.getByText('New work order · WO-0012')).toBeOnTheScreen();
  });

  test('can be imported again from the same preview after a failed write', async () => {
    const app = await previewSample();
    app.services.keyValueStore.failNextWrite();
    await pressControl('Import');
    await pressControl('OK');

    await pressControl('Import');

    expect(app.getData().orders).toHaveLength(1);
  });
});

describe('a known order', () => {
  async function startWithEditableOrder() {
    const { office, employee, orderId } = await startPhonesWithOrder();
    const { operations } = office.getOrder(orderId).order;

    async function handOutEdit(values: Partial<OrderFormValues>) {
      office.services.clock.advanceMinutes(1);
      const edited = buildOrderFormValues({ operations: [...operations], ...values });
      unwrap(await office.dispatch(updateOrder(orderId, edited)));
      return office.handOut(orderId);
    }

    async function previewText(text: string) {
      const app = await openAppAtScan(employee);
      await app.chooseFiles(toFile(text));
      return app;
    }

    return { employee, orderId, operations, handOutEdit, previewText };
  }

  test('lists a changed field with both values', async () => {
    const { handOutEdit, previewText } = await startWithEditableOrder();

    await previewText(await handOutEdit({ dueDate: '2027-01-18' }));

    expect(screen.getByText('Fri 15 Jan → Mon 18 Jan')).toBeOnTheScreen();
  });

  test('lists the changed planned hours of an operation', async () => {
    const { operations, handOutEdit, previewText } = await startWithEditableOrder();
    const edited = operations.map(operation => ({ ...operation, plannedHours: 5 }));

    await previewText(await handOutEdit({ operations: edited }));

    expect(screen.getByText('12:00 h → 5:00 h')).toBeOnTheScreen();
  });

  test('says that a removed operation with recorded time is kept', async () => {
    const { employee, orderId, operations, handOutEdit, previewText } =
      await startWithEditableOrder();
    await employee.addEntry(orderId);

    await previewText(await handOutEdit({ operations: operations.slice(0, 1) }));

    expect(
      screen.getByText('No longer in the order, but time is recorded on it'),
    ).toBeOnTheScreen();
  });

  test('warns when the file is older than the stored order', async () => {
    const { employee, handOutEdit, previewText } = await startWithEditableOrder();
    const olderText = await handOutEdit({ title: 'Bathroom' });
    await employee.importText(await handOutEdit({ title: 'Bathroom and hall' }));

    await previewText(olderText);

    expect(screen.getByText('This version is older')).toBeOnTheScreen();
  });

  test('says so when nothing differs', async () => {
    const { handOutEdit, previewText } = await startWithEditableOrder();

    await previewText(await handOutEdit({}));

    expect(screen.getByText('Nothing differs from the order on this phone.')).toBeOnTheScreen();
  });

  test.each([
    { button: 'Update', expectedTitle: 'Bathroom and hall' },
    { button: 'Cancel', expectedTitle: 'Bathroom renovation' },
  ])('has the title $expectedTitle after $button', async ({ button, expectedTitle }) => {
    const { orderId, handOutEdit, previewText } = await startWithEditableOrder();
    const app = await previewText(await handOutEdit({ title: 'Bathroom and hall' }));

    await pressControl(button);

    expect(app.getOrder(orderId).order.title).toBe(expectedTitle);
  });
});
