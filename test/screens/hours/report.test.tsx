import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../../src/constants/limits';
import { startOfficeWithEntryCount } from '../../factories/manyEntries';
import { startOfficeWithAdjustment } from '../../factories/partlyInvoicedOrder';
import type { TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openHours, startOfficeWithHours } from './openHours';

async function openReport(phone?: TestPhone) {
  const app = await openHours(
    phone ?? (await startOfficeWithHours({ reportEmail: 'accounts@example.com' })).office,
  );
  await pressControl('Send report');
  return {
    app,
    mailer: app.services.mailer,
    send: () => pressControl('Send e-mail'),
  };
}

test('shows the total in both forms', async () => {
  await openReport();

  expect(screen.getByText('3:27 h (3.45)')).toBeOnTheScreen();
});

test('prefills the recipient from Settings', async () => {
  await openReport();

  expect(screen.getByLabelText('To')).toHaveDisplayValue('accounts@example.com');
});

test('sends the previewed text as the body', async () => {
  const { mailer, send } = await openReport();

  await send();

  expect(screen.getByText(mailer.getLastDraft().body)).toBeOnTheScreen();
});

test('addresses the draft to the typed recipient', async () => {
  const { app, mailer, send } = await openReport();
  await app.user.paste(screen.getByLabelText('To'), ' tax@example.com ');

  await send();

  expect(mailer.getLastDraft().recipient).toBe('tax@example.com');
});

test('opens a draft without a recipient when the field is empty', async () => {
  const { app, mailer, send } = await openReport();
  await app.user.clear(screen.getByLabelText('To'));

  await send();

  expect(mailer.getLastDraft().recipient).toBeNull();
});

test('refuses a recipient that is not an e-mail address', async () => {
  const { app, mailer, send } = await openReport();
  await app.user.paste(screen.getByLabelText('To'), 'accounts');

  await send();

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one e-mail address/);
  expect(mailer.drafts).toEqual([]);
});

test('attaches only the hours table when there are no materials', async () => {
  const { mailer, send } = await openReport();

  await send();

  expect(mailer.getLastDraft().attachments).toMatchObject([
    { name: 'hours-2027-01-11-2027-01-17.csv' },
  ]);
});

test('attaches a second table when there are materials', async () => {
  const { mailer, send } = await openReport((await startOfficeWithAdjustment()).office);

  await send();

  expect(mailer.getLastDraft().attachments[1]).toMatchObject({
    name: 'materials-2027-01-11-2027-01-17.csv',
    text: expect.stringContaining('Grout,5,kg'),
  });
});

test('writes notes into the table by default', async () => {
  const { mailer, send } = await openReport();

  await send();

  expect(mailer.getLastAttachment('.csv').text).toContain('Key under the mat');
});

test('keeps notes out of the draft and the PDF when Include notes is off', async () => {
  const { mailer, send } = await openReport();
  await pressControl(/^Attach PDF timesheet/, 'switch');
  await pressControl(/^Include notes/, 'switch');

  await send();

  expect(JSON.stringify(mailer.getLastDraft())).not.toContain('Key under the mat');
});

test('attaches a timesheet with the same total when the PDF switch is on', async () => {
  const { mailer, send } = await openReport();
  await pressControl(/^Attach PDF timesheet/, 'switch');

  await send();

  expect(mailer.getLastAttachment('.pdf').text).toContain('3:27');
});

test('lists the timesheet under the name that the draft gives it', async () => {
  const { mailer, send } = await openReport();
  await pressControl(/^Attach PDF timesheet/, 'switch');

  await send();

  expect(screen.getByText(mailer.getLastAttachment('.pdf').name)).toBeOnTheScreen();
});

test('offers a PDF for as many entries as one holds', async () => {
  await openReport(await startOfficeWithEntryCount(LIMITS.maxPdfEntryCount));

  expect(screen.getByRole('switch', { name: /^Attach PDF timesheet/ })).toBeOnTheScreen();
});

test('names the limit instead of offering a PDF for one entry more', async () => {
  await openReport(await startOfficeWithEntryCount(LIMITS.maxPdfEntryCount + 1));

  expect(screen.queryByRole('switch', { name: /^Attach PDF timesheet/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/^A PDF timesheet holds up to 1000 entries/)).toBeOnTheScreen();
});

test('opens no draft when the PDF cannot be rendered', async () => {
  const { app, mailer, send } = await openReport();
  app.services.pdfRenderer.setFailing(true);
  await pressControl(/^Attach PDF timesheet/, 'switch');

  await send();

  expect(screen.getByText('That did not work')).toBeOnTheScreen();
  expect(mailer.drafts).toEqual([]);
});

test('shows an error when the composer cannot be opened', async () => {
  const { mailer, send } = await openReport();
  mailer.setFailing(true);

  await send();

  expect(screen.getByText(/^The e-mail could not be opened/)).toBeOnTheScreen();
});
