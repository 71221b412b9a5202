import { act, screen } from '@testing-library/react-native';
import type { Settings } from '../../../src/domain/profile/profileSchemas';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openApp } from './transferApp';

const AFTERNOON = { start: '13:00', end: '15:00' };

async function startWithEntry(settings: Partial<Settings> = {}) {
  const { employee, orderId } = await startPhonesWithOrder(settings);
  return { employee, orderId, entry: await employee.addEntry(orderId) };
}

async function openSendTimes({ employee }: { employee: TestPhone }) {
  const app = await openApp(employee);
  await app.openSendTimes();
  return { ...app, mailer: app.services.mailer };
}

describe('the screen', () => {
  test('previews the text line of an unsent entry', async () => {
    await openSendTimes(await startWithEntry());

    expect(
      screen.getByText(
        'WO-0001 Bathroom renovation – Tiling: 2027-01-12 08:00–12:00, break 0, 4:00 h',
      ),
    ).toBeOnTheScreen();
  });

  test('lists only the times file when Text is chosen', async () => {
    const app = await openSendTimes(await startWithEntry());

    await app.user.press(screen.getByRole('radio', { name: 'Text' }));

    expect(screen.getByText(/^WO-0001-times-Alex/)).toHaveTextContent(/\.whorder$/);
  });

  test('adds the sent entries to the total when Include already sent is on', async () => {
    const started = await startWithEntry();
    await started.employee.sendTimes(started.orderId);
    await started.employee.addEntry(started.orderId, AFTERNOON);
    const app = await openSendTimes(started);

    await app.user.press(screen.getByRole('switch', { name: 'Include already sent' }));

    expect(screen.getByText('Total 6:00 h')).toBeOnTheScreen();
  });

  test('says that the mail replaces earlier ones after a correction', async () => {
    const started = await startWithEntry();
    await started.employee.sendTimes(started.orderId);
    await started.employee.editEntry(started.entry, { end: '11:00' });

    await openSendTimes(started);

    expect(screen.getByText('Replaces earlier mails for WO-0001')).toBeOnTheScreen();
  });

  test('offers no Include already sent after a correction, which includes them anyway', async () => {
    const started = await startWithEntry();
    await started.employee.addEntry(started.orderId, AFTERNOON);
    await started.employee.sendTimes(started.orderId);
    await started.employee.editEntry(started.entry, { end: '11:00' });

    await openSendTimes(started);

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('sends all entries in the times file when nothing is unsent', async () => {
    const started = await startWithEntry();
    await started.employee.sendTimes(started.orderId);
    const app = await openSendTimes(started);

    await pressControl('Send e-mail');

    expect(app.mailer.getLastAttachment('.whorder').text).toContain(started.entry.id);
  });

  test('repeats the sent entries in the text when nothing is unsent', async () => {
    const started = await startWithEntry();
    await started.employee.sendTimes(started.orderId);
    const app = await openSendTimes(started);

    await pressControl('Send e-mail');

    expect(app.mailer.getLastDraft().body).toMatch(/Replaces earlier mails.*Total 4:00 h/s);
  });

  test('includes the running time once its timer is stopped on this screen', async () => {
    const { employee, orderId } = await startWithEntry();
    await employee.dispatch(startTimer({ orderId, operationId: employee.getOperationId(orderId) }));
    employee.services.clock.advanceMinutes(30);
    await openSendTimes({ employee });

    await pressControl('Stop timer');

    expect(screen.getByText('Total 4:30 h')).toBeOnTheScreen();
  });

  test('says that the running timer of the order is not included', async () => {
    const { employee, orderId } = await startWithEntry();
    await employee.dispatch(startTimer({ orderId, operationId: employee.getOperationId(orderId) }));

    await openSendTimes({ employee });

    expect(screen.getByText(/The running timer is not included/)).toBeOnTheScreen();
  });
});

describe('the recipient', () => {
  async function sendTo(recipient: string, settings: Partial<Settings> = {}) {
    const app = await openSendTimes(await startWithEntry(settings));
    await app.user.paste(screen.getByLabelText('To'), recipient);
    await pressControl('Send e-mail');
    return app;
  }

  test('comes from Settings', async () => {
    const app = await openSendTimes(await startWithEntry({ reportEmail: 'office@example.com' }));

    await pressControl('Send e-mail');

    expect(app.mailer.getLastDraft().recipient).toBe('office@example.com');
  });

  test('is refused at its field when it is no address', async () => {
    const app = await sendTo('office');

    expect(screen.getByText(/^Enter one e-mail address/)).toBeOnTheScreen();
    expect(app.mailer.drafts).toEqual([]);
  });

  test.each([
    { name: 'is stored when Settings hold none', stored: null, expected: 'dana@example.com' },
    { name: 'does not replace a stored one', stored: 'a@example.com', expected: 'a@example.com' },
  ])('$name', async ({ stored, expected }) => {
    const app = await sendTo('dana@example.com', { reportEmail: stored });

    expect(app.getProfile().reportEmail).toBe(expected);
  });
});

describe('Did you send it?', () => {
  async function openQuestion() {
    const started = await startWithEntry();
    const app = await openSendTimes(started);
    await pressControl('Send e-mail');
    const getUnsentMinutes = () => app.getOrder(started.orderId).summary.unsentMinutes;
    return { ...app, orderId: started.orderId, getUnsentMinutes };
  }

  test.each(['Not yet', 'Close'])('leaves the entries unsent after %s', async answer => {
    const app = await openQuestion();

    await pressControl(answer);

    expect(app.getUnsentMinutes()).toBe(240);
  });

  test('leaves an entry unsent that was saved after the draft opened', async () => {
    const app = await openQuestion();
    await act(() => app.addEntry(app.orderId, AFTERNOON));

    await pressControl('Yes');

    expect(app.getUnsentMinutes()).toBe(120);
  });

  test('returns to Order detail after Yes', async () => {
    await openQuestion();

    await pressControl('Yes');

    expect(screen.getByRole('heading', { name: 'WO-0001' })).toBeOnTheScreen();
  });

  test('can be answered again after a failed write', async () => {
    const app = await openQuestion();
    app.services.keyValueStore.failNextWrite();
    await pressControl('Yes');
    await pressControl('OK');

    await pressControl('Yes');

    expect(app.getUnsentMinutes()).toBe(0);
  });

  test('is not asked when the composer fails', async () => {
    const app = await openSendTimes(await startWithEntry());
    app.mailer.setFailing(true);
    await pressControl('Send e-mail');

    await pressControl('OK');

    expect(screen.queryByText('Did you send it?')).toBeNull();
  });
});
