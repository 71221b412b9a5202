import { buildOperationInput } from '../../../test/factories/formValues';
import { signOrder } from '../../../test/factories/signatures';
import {
  startOfficePhone,
  startPhonesWithOrder,
  type TestPhone,
} from '../../../test/factories/testPhone';
import { requireValue, unwrap } from '../../../test/factories/unwrap';
import { LIMITS } from '../../constants/limits';
import { listReportRows } from '../../documents/reportRows';
import { updateSettings } from '../profile/profileThunks';
import { mailJobSheet, renderJobSheetPdf, renderTimesheetPdf, shareJobSheet } from './pdfThunks';

const MARKUP = '<img src=x>';

async function startPhoneWithEntry(settings: Parameters<typeof startOfficePhone>[0] = {}) {
  const phone = await startOfficePhone(settings);
  const orderId = await phone.createOrder({
    notes: 'Pays late',
    operations: [buildOperationInput({ description: 'Use the cheap tiles' })],
  });
  const entry = await phone.addEntry(orderId, {
    note: 'Wall done',
    materials: [{ name: 'Grout', quantity: 2.5, unit: 'kg' }],
  });
  return { phone, orderId, entry };
}

async function startPhoneWithMarkup() {
  const phone = await startOfficePhone({ businessName: MARKUP, businessContact: MARKUP });
  const orderId = await phone.createOrder({
    title: MARKUP,
    customerName: MARKUP,
    siteAddress: MARKUP,
    operations: [buildOperationInput({ name: MARKUP })],
  });
  const materials = [{ name: MARKUP, quantity: 1, unit: MARKUP }];
  await phone.addEntry(orderId, { employeeName: MARKUP, note: MARKUP, materials });
  await signOrder(phone, orderId, { signerName: MARKUP });
  return { phone, orderId };
}

function buildTimesheet(phone: TestPhone, orderId: string) {
  const rows = listReportRows([phone.getOrder(orderId)]);
  return { title: 'Week 2', filterDescription: '', rows, includesNotes: true };
}

function getLastRequest({ services }: TestPhone) {
  const { requests } = services.pdfRenderer;
  return requireValue(requests[requests.length - 1]);
}

async function renderJobSheetHtml(phone: TestPhone, orderId: string) {
  unwrap(await phone.dispatch(renderJobSheetPdf(phone.getOrder(orderId))));
  return getLastRequest(phone).html;
}

describe('the job sheet', () => {
  test.each([
    'Miller family',
    '14 Linden Road',
    'Tiling',
    '08:00–12:00',
    'Wall done',
    '2.5 kg',
    '4:00 h (4.00)',
  ])('prints "%s"', async expectedText => {
    const { phone, orderId } = await startPhoneWithEntry();

    expect(await renderJobSheetHtml(phone, orderId)).toContain(expectedText);
  });

  test.each([
    { name: 'order notes', text: 'Pays late' },
    { name: 'operation description', text: 'Use the cheap tiles' },
  ])('omits the internal $name', async ({ text }) => {
    const { phone, orderId } = await startPhoneWithEntry();

    expect(await renderJobSheetHtml(phone, orderId)).not.toContain(text);
  });

  test('has no element from the markup in any field', async () => {
    const { phone, orderId } = await startPhoneWithMarkup();

    expect(await renderJobSheetHtml(phone, orderId)).not.toContain('<img');
  });

  test('has the office’s letterhead on an employee’s phone', async () => {
    const { office, employee } = await startPhonesWithOrder();
    unwrap(await office.dispatch(updateSettings({ businessName: 'Brook Plumbing' })));
    const orderId = await office.createOrder();
    await employee.importText(await office.handOut(orderId));

    expect(await renderJobSheetHtml(employee, orderId)).toContain('Brook Plumbing');
  });

  test('has no later entry and no order total above a signature', async () => {
    const { phone, orderId } = await startPhoneWithEntry();
    await signOrder(phone, orderId);
    await phone.addEntry(orderId, { manualMinutes: '1:30' });

    const [aboveSignature] = (await renderJobSheetHtml(phone, orderId)).split('<svg');

    expect(new Set(aboveSignature?.match(/\d+:\d\d h/g))).toEqual(new Set(['4:00 h']));
  });

  test('has a note in place of the drawing when a signed entry changed', async () => {
    const { phone, orderId, entry } = await startPhoneWithEntry();
    await signOrder(phone, orderId);
    await phone.editEntry(entry, { end: '13:00' });

    const html = await renderJobSheetHtml(phone, orderId);

    expect(html).toContain('Changed since signing: Kim Miller');
    expect(html).not.toContain('<svg');
  });

  test('is German when the profile is', async () => {
    const { phone, orderId } = await startPhoneWithEntry({ language: 'de' });

    expect(await renderJobSheetHtml(phone, orderId)).toMatch(/Arbeitsnachweis.*2,5 kg/s);
  });

  test.each([
    { countryCode: 'US', paperSize: 'Letter' },
    { countryCode: 'DE', paperSize: 'A4' },
  ])('is on $paperSize in $countryCode', async ({ countryCode, paperSize }) => {
    const { phone, orderId } = await startPhoneWithEntry();
    phone.services.deviceLocale.setSettings({ countryCode });

    await renderJobSheetHtml(phone, orderId);

    expect(getLastRequest(phone).paperSize).toBe(paperSize);
  });

  test('is mailed without a recipient when a report recipient is set', async () => {
    const { phone, orderId } = await startPhoneWithEntry({ reportEmail: 'accounts@example.com' });

    await phone.dispatch(mailJobSheet(phone.getOrder(orderId)));

    expect(phone.services.mailer.getLastDraft()).toMatchObject({
      recipient: null,
      attachments: [{ name: 'WO-0001-Job-sheet.pdf' }],
    });
  });

  test.each([
    { service: 'pdfRenderer', code: 'pdfFailed' },
    { service: 'mailer', code: 'shareFailed' },
  ] as const)('reports $code when the $service fails', async ({ service, code }) => {
    const { phone, orderId } = await startPhoneWithEntry();
    phone.services[service].setFailing(true);

    const result = await phone.dispatch(shareJobSheet(phone.getOrder(orderId)));

    expect(result).toEqual({ ok: false, error: { code } });
  });

  test('prints no later name of an operation above a signature', async () => {
    const { phone, orderId } = await startPhoneWithEntry();
    await signOrder(phone, orderId);

    await phone.renameOperation(orderId, 'Tiling', 'Marble tiling');

    expect(await renderJobSheetHtml(phone, orderId)).not.toContain('Marble tiling');
  });

  test('is refused when the order has more entries than the limit', async () => {
    const { phone, orderId, entry } = await startPhoneWithEntry();
    const entries = Array.from({ length: LIMITS.maxPdfEntryCount + 1 }, () => entry);

    const result = await phone.dispatch(renderJobSheetPdf({ ...phone.getOrder(orderId), entries }));

    expect(result).toEqual({ ok: false, error: { code: 'jobSheetTooLong' } });
  });
});

describe('the timesheet', () => {
  test('totals the entries of all orders', async () => {
    const { phone, orderId } = await startPhoneWithEntry();
    await phone.addEntry(await phone.createOrder(), { manualMinutes: '1:07' });
    const rows = listReportRows(phone.getData().orders);

    await phone.dispatch(
      renderTimesheetPdf({ ...buildTimesheet(phone, orderId), rows }, 'timesheet.pdf'),
    );

    expect(getLastRequest(phone).html).toContain('5:07 h (5.12)');
  });

  test.each([
    { name: 'prints', includesNotes: true },
    { name: 'omits', includesNotes: false },
  ])('$name entry notes when includesNotes is $includesNotes', async ({ includesNotes }) => {
    const { phone, orderId } = await startPhoneWithEntry();

    await phone.dispatch(
      renderTimesheetPdf({ ...buildTimesheet(phone, orderId), includesNotes }, 'timesheet.pdf'),
    );

    expect(getLastRequest(phone).html.includes('Wall done')).toBe(includesNotes);
  });

  test('has no element from the markup in any field', async () => {
    const { phone, orderId } = await startPhoneWithMarkup();
    const texts = { title: MARKUP, filterDescription: MARKUP };

    await phone.dispatch(
      renderTimesheetPdf({ ...buildTimesheet(phone, orderId), ...texts }, 'timesheet.pdf'),
    );

    expect(getLastRequest(phone).html).not.toContain('<img');
  });

  test.each([
    { rowCount: LIMITS.maxPdfEntryCount, expected: { ok: true } },
    {
      rowCount: LIMITS.maxPdfEntryCount + 1,
      expected: { ok: false, error: { code: 'timesheetTooLong' } },
    },
  ])('has the result ok: $expected.ok with $rowCount rows', async ({ rowCount, expected }) => {
    const { phone, orderId, entry } = await startPhoneWithEntry();
    const { order } = phone.getOrder(orderId);
    const rows = Array.from({ length: rowCount }, () => ({ order, entry }));

    const result = await phone.dispatch(
      renderTimesheetPdf({ ...buildTimesheet(phone, orderId), rows }, 'timesheet.pdf'),
    );

    expect(result).toMatchObject(expected);
  });
});
