import { signOrder, trySignOrder } from '../../../test/factories/signatures';
import { startPhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { LIMITS } from '../../constants/limits';
import { removeSignature } from '../../store/signatures/signatureThunks';

async function startPhonesWithEntry() {
  const phones = await startPhonesWithOrder();
  return { ...phones, entry: await phones.employee.addEntry(phones.orderId) };
}

describe('adding a signature', () => {
  test('covers only the shown entries when another was stored meanwhile', async () => {
    const { employee, orderId, entry } = await startPhonesWithEntry();
    await employee.addEntry(orderId, { date: '2027-01-11' });

    const signature = await signOrder(employee, orderId, { shownEntries: [entry] });

    expect(signature.signedEntries.map(({ id }) => id)).toEqual([entry.id]);
  });

  test('counts as an unsent change when the entries were already sent', async () => {
    const { employee, orderId } = await startPhonesWithEntry();
    await employee.sendTimes(orderId);

    await signOrder(employee, orderId);

    expect(employee.getOrder(orderId).summary.unsentChangeCount).toBe(1);
  });

  test('tells the office who signed and when after an import', async () => {
    const { office, employee, orderId } = await startPhonesWithEntry();
    employee.services.clock.setTime('2027-01-13T16:30:00+01:00');
    await signOrder(employee, orderId);

    await office.importText(await employee.sendTimes(orderId));

    expect(office.getOrder(orderId).signatures).toMatchObject([
      { signerName: 'Kim Miller', signedAt: '2027-01-13T16:30:00+01:00' },
    ]);
  });

  test('keeps the signature after a restart', async () => {
    const { employee, orderId } = await startPhonesWithEntry();
    const signature = await signOrder(employee, orderId);

    const restarted = await startPhone(employee.services);

    expect(restarted.getOrder(orderId).signatures).toEqual([signature]);
  });

  test.each([
    { name: 'a blank name', input: { signerName: ' ' }, code: 'signerNameRequired' },
    {
      name: 'a name of 81 characters',
      input: { signerName: 'a'.repeat(81) },
      code: 'signerNameTooLong',
    },
    { name: 'no drawing', input: { path: '' }, code: 'signatureRequired' },
    {
      name: 'a path of 40,004 characters',
      input: { path: 'M1 1'.repeat(10_001) },
      code: 'signatureTooLong',
    },
    { name: 'no entries', input: { shownEntries: [] }, code: 'signedEntriesRequired' },
  ])('is refused with $name', async ({ input, code }) => {
    const { employee, orderId } = await startPhonesWithEntry();

    const result = await trySignOrder(employee, orderId, input);

    expect(result).toMatchObject({ ok: false, error: { code } });
  });

  test('is refused when the order has the maximum number of signatures', async () => {
    const { employee, orderId } = await startPhonesWithEntry();
    await Promise.all(
      Array.from({ length: LIMITS.maxSignatureCount }, () => signOrder(employee, orderId)),
    );

    const result = await trySignOrder(employee, orderId);

    expect(result).toMatchObject({ ok: false, error: { code: 'tooManySignatures' } });
  });

  test('is refused when the times file would become too large to send', async () => {
    const { employee, orderId, entry } = await startPhonesWithEntry();
    const shownEntries = Array.from({ length: 5_000 }, () => entry);
    await Promise.all(
      Array.from({ length: 5 }, () => signOrder(employee, orderId, { shownEntries })),
    );

    const result = await trySignOrder(employee, orderId, { shownEntries });

    expect(result).toMatchObject({ ok: false, error: { code: 'signatureExceedsTimesFile' } });
  });
});

describe('removing a signature', () => {
  test('removes it from storage when it was never sent', async () => {
    const { employee, orderId } = await startPhonesWithEntry();
    const { id: signatureId } = await signOrder(employee, orderId);

    await employee.dispatch(removeSignature({ orderId, signatureId }));

    const restarted = await startPhone(employee.services);
    expect(restarted.getOrder(orderId).signatures).toEqual([]);
  });

  test.each(['employee', 'office'] as const)(
    'is refused on the %s phone after it was sent',
    async role => {
      const phones = await startPhonesWithEntry();
      const { office, employee, orderId } = phones;
      const { id: signatureId } = await signOrder(employee, orderId);
      await office.importText(await employee.sendTimes(orderId));

      const result = await phones[role].dispatch(removeSignature({ orderId, signatureId }));

      expect(result).toMatchObject({ ok: false, error: { code: 'signatureAlreadySent' } });
    },
  );
});
