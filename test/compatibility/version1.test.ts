import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeKeyValueStore } from '../../dev/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { stopTimer } from '../../src/store/timer/timerThunks';
import { exportText, tryRestoreText } from '../factories/exportFiles';
import { startPhone, type TestPhone } from '../factories/testPhone';
import { unwrap } from '../factories/unwrap';

// The fixtures are what release 1.0 wrote, and users' phones and backups hold the same.
// Never edit or regenerate them: a new format gets a migration and a directory of its own.

const OPEN_ORDER_ID = 'cdd04803-a0e1-4d9f-81cf-83d338e0d4ef';
const ARCHIVED_ORDER_ID = '5d4f0c78-254b-4b9c-ac71-09f2cb072a37';
const INVOICED_ENTRY_ID = '1dde2f06-f9e5-425c-9fcb-b2a67017db3a';

function readFixture(name: string): string {
  return readFileSync(join(__dirname, '../fixtures/version1', name), 'utf8');
}

function openStorage(): Promise<TestPhone> {
  const keyValueStore = createFakeKeyValueStore(JSON.parse(readFixture('storage.json')));
  return startPhone(createFakeServices({ keyValueStore }));
}

async function restoreExportFile(): Promise<TestPhone> {
  const phone = await startPhone();
  unwrap(await tryRestoreText(phone, readFixture('export.json')));
  return phone;
}

describe.each([
  { name: 'stored data', openFixture: openStorage },
  { name: 'an export', openFixture: restoreExportFile },
])('$name of version 1', ({ openFixture }) => {
  let phone: TestPhone;

  beforeAll(async () => {
    phone = await openFixture();
  });

  test('keeps the settings and the order counter', () => {
    expect(phone.getProfile()).toMatchObject({
      role: 'office',
      displayName: 'Dana',
      defaultBreakMin: 30,
      roundingMin: 15,
      reportEmail: 'accounts@example.com',
      businessName: 'Weiß & Söhne',
      businessContact: 'Hauptstraße 1 · 030 1234',
      orderNumberPrefix: 'WO-',
      nextOrderNumber: 3,
      csvFormat: 'semicolon',
      language: 'de',
      lastExportAt: '2027-01-13T08:27:00.000Z',
    });
  });

  test('keeps an order’s details and operations', () => {
    expect(phone.getOrder(OPEN_ORDER_ID).order).toMatchObject({
      number: 'WO-0001',
      status: 'in_progress',
      title: 'Bathroom renovation',
      customerName: 'Miller family',
      customerPhone: '+49 30 123456',
      siteAddress: '14 Linden Road',
      dueDate: '2027-01-15',
      notes: 'Key\nat no. 12',
      assigneeName: 'Alex',
      operations: [
        { name: 'Strip out', plannedHours: 6 },
        { name: 'Tiling', plannedHours: 12 },
        { name: 'Fit fixtures', plannedHours: 4 },
      ],
    });
  });

  test('keeps an order’s invoicing and deleted entry ids', () => {
    expect(phone.getOrder(OPEN_ORDER_ID).order).toMatchObject({
      importedDoneAt: '2027-01-13T07:00:00.000Z',
      lastInvoicing: { invoicedAt: '2027-01-13T07:00:00.000Z', previousStatus: 'done' },
      entryDeletions: [{ entryId: '2063b6e5-6aa0-4640-9b9e-159989e82078', isOwnEntry: false }],
    });
  });

  test('keeps an invoiced entry, its adjustment and a sent timer entry', () => {
    expect(phone.getOrder(OPEN_ORDER_ID).entries).toMatchObject([
      {
        id: INVOICED_ENTRY_ID,
        employeeName: 'Alex',
        start: '2027-01-12T08:00:00+01:00',
        end: '2027-01-12T16:00:00+01:00',
        durationMin: 480,
        note: 'Öl',
        materials: [{ name: 'Grout', quantity: 2.5, unit: 'kg' }],
        revision: 1799823600,
        invoicedAt: '2027-01-13T07:00:00.000Z',
        hasAdjustments: true,
      },
      {
        adjustedEntryId: INVOICED_ENTRY_ID,
        durationMin: -120,
        materials: [{ quantity: -1.5 }],
        invoicedAt: null,
      },
      { source: 'timer', roundingMin: 15, durationMin: 75, sentAt: '2027-01-13T08:07:00.000Z' },
    ]);
  });

  test('totals 7:15 h, of which −0:45 h are not invoiced', () => {
    expect(phone.getOrder(OPEN_ORDER_ID).summary).toMatchObject({
      recordedMinutes: 435,
      uninvoicedMinutes: -45,
    });
  });

  test('keeps an archived order with its duration-only entry', () => {
    expect(phone.getOrder(ARCHIVED_ORDER_ID)).toMatchObject({
      order: { status: 'archived', statusBeforeArchive: 'done', completion: { sentAt: null } },
      entries: [{ source: 'manual', end: null, manualMinutes: 90, durationMin: 90 }],
    });
  });

  test('keeps the signature', () => {
    expect(phone.getOrder(OPEN_ORDER_ID).signatures).toMatchObject([
      {
        signerName: 'Kim Miller',
        signedAt: '2027-01-13T08:00:00+01:00',
        path: 'M10 20L300 150',
        signedEntries: [{ id: INVOICED_ENTRY_ID, revision: 0 }],
      },
    ]);
  });

  test('keeps the reminder', () => {
    expect(phone.getData().reminders).toMatchObject([
      {
        title: 'Pick up tile adhesive',
        fireAt: '2027-01-14T07:00:00+01:00',
        repeat: 'weekdays',
        orderId: OPEN_ORDER_ID,
        enabled: true,
      },
    ]);
  });

  test('keeps the text of the damaged record', () => {
    expect(phone.getData().damagedRecords).toEqual([
      { key: 'order/5b0e3c1a-7d42-4f8e-9a61-2c9d8e4f7b13', text: '{"title":"Garden w' },
    ]);
  });

  test('can be exported and restored again', async () => {
    const text = await exportText(await openFixture());

    expect(await tryRestoreText(await startPhone(), text)).toMatchObject({ ok: true });
  });
});

test('a paused timer stored by version 1 becomes its entry', async () => {
  const phone = await openStorage();

  const outcome = unwrap(await phone.dispatch(stopTimer()));

  expect(outcome).toMatchObject({
    entry: {
      start: '2027-01-13T09:07:00+01:00',
      end: '2027-01-13T09:27:00+01:00',
      durationMin: 30,
    },
  });
});
