import { signOrder } from '../../../test/factories/signatures';
import { startOfficePhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { createJobSheet } from './jobSheet';

/** Entries of 60, 120 and 240 minutes, so that each sum identifies its entries. */
async function startPhoneWithEntries() {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  const first = await phone.addEntry(orderId, { manualMinutes: '1:00', date: '2027-01-11' });
  const second = await phone.addEntry(orderId, { manualMinutes: '2:00', date: '2027-01-12' });
  const third = await phone.addEntry(orderId, { manualMinutes: '4:00', date: '2027-01-13' });
  const getSheet = () => createJobSheet(phone.getOrder(orderId));
  return { phone, orderId, first, second, third, getSheet };
}

test('has one part without a signature when nobody signed', async () => {
  const { getSheet } = await startPhoneWithEntries();

  expect(getSheet().parts).toMatchObject([{ minutes: 420, signatures: [] }]);
});

test('has one part with both signatures when two people signed all entries', async () => {
  const { phone, orderId, getSheet } = await startPhoneWithEntries();

  await signOrder(phone, orderId);
  await signOrder(phone, orderId);

  expect(getSheet().parts).toMatchObject([{ minutes: 420, signatures: { length: 2 } }]);
});

test('gives disjoint signatures a part each, before the entries that nobody signed', async () => {
  const { phone, orderId, first, second, getSheet } = await startPhoneWithEntries();

  const firstSignature = await signOrder(phone, orderId, { shownEntries: [first] });
  phone.services.clock.advanceMinutes(1);
  const secondSignature = await signOrder(phone, orderId, { shownEntries: [second] });

  expect(getSheet().parts).toMatchObject([
    { minutes: 60, signatures: [firstSignature] },
    { minutes: 120, signatures: [secondSignature] },
    { minutes: 240, signatures: [] },
  ]);
});

test('omits a signature whose entries a larger one covers', async () => {
  const { phone, orderId, first, getSheet } = await startPhoneWithEntries();

  const smaller = await signOrder(phone, orderId, { shownEntries: [first] });
  const larger = await signOrder(phone, orderId);

  expect(getSheet()).toMatchObject({
    parts: [{ minutes: 420, signatures: [larger] }],
    omittedSignatures: [{ signature: smaller, state: 'partial' }],
  });
});

test('counts no entry twice when two signatures overlap in part', async () => {
  const { phone, orderId, first, second, third, getSheet } = await startPhoneWithEntries();

  const earlier = await signOrder(phone, orderId, { shownEntries: [first, second] });
  phone.services.clock.advanceMinutes(1);
  await signOrder(phone, orderId, { shownEntries: [second, third] });

  expect(getSheet().parts).toMatchObject([
    { minutes: 180, signatures: [earlier] },
    { minutes: 240, signatures: [] },
  ]);
});

test('omits a signature when a signed entry changed', async () => {
  const { phone, orderId, first, getSheet } = await startPhoneWithEntries();
  const signature = await signOrder(phone, orderId);

  await phone.editEntry(first, { manualMinutes: '1:30' });

  expect(getSheet()).toMatchObject({
    parts: [{ minutes: 450, signatures: [] }],
    omittedSignatures: [{ signature, state: 'changed' }],
  });
});

test('keeps materials that were added later out of the signed part', async () => {
  const { phone, orderId, getSheet } = await startPhoneWithEntries();
  const materials = [{ name: 'Grout', quantity: 2, unit: 'kg' }];
  await signOrder(phone, orderId);

  await phone.addEntry(orderId, { materials });

  expect(getSheet()).toMatchObject({ parts: [{ materials: [] }, { materials }], materials });
});

describe('after an operation is renamed', () => {
  test('keeps the signed name when the office renamed it before the employee knew', async () => {
    const { office, employee, orderId } = await startPhonesWithOrder();
    await office.renameOperation(orderId, 'Tiling', 'Marble tiling');
    await employee.addEntry(orderId);
    await signOrder(employee, orderId);

    await office.importText(await employee.sendTimes(orderId));

    expect(createJobSheet(office.getOrder(orderId)).parts).toMatchObject([
      { operations: [{ name: 'Tiling' }], signatures: { length: 1 } },
    ]);
  });

  test('shows the new name in the part that is not signed', async () => {
    const { phone, orderId, first, getSheet } = await startPhoneWithEntries();
    await signOrder(phone, orderId, { shownEntries: [first] });

    await phone.renameOperation(orderId, 'Tiling', 'Marble tiling');

    expect(getSheet().parts).toMatchObject([
      { operations: [{ name: 'Tiling' }] },
      { operations: [{ name: 'Marble tiling' }] },
    ]);
  });

  test('omits the earlier signature when the new name is signed', async () => {
    const { phone, orderId, getSheet } = await startPhoneWithEntries();
    const earlier = await signOrder(phone, orderId);
    await phone.renameOperation(orderId, 'Tiling', 'Marble tiling');
    phone.services.clock.advanceMinutes(1);

    const later = await signOrder(phone, orderId);

    expect(getSheet()).toMatchObject({
      parts: [{ operations: [{ name: 'Marble tiling' }], signatures: [later] }],
      omittedSignatures: [{ signature: earlier }],
    });
  });
});

test('lists all operations when the order has no entry', async () => {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();

  const sheet = createJobSheet(phone.getOrder(orderId));

  expect(sheet.parts).toMatchObject([{ operations: { length: 3 }, minutes: 0 }]);
});
