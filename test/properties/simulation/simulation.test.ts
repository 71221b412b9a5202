import fc from 'fast-check';
import { pickEntryContent } from '../../../src/domain/entries/createEntry';
import { sumDurationMinutes } from '../../../src/domain/entries/entryState';
import { sumMaterials } from '../../../src/domain/entries/materials';
import { startPhone, type TestPhone } from '../../factories/testPhone';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from '../runParameters';
import { applyEvent, eventArbitrary, importMessages, type SimulationEvent } from './events';
import { startSimulatedPhones, type SimulatedPhones } from './simulatedPhones';

function listInvoicedEntries(office: TestPhone) {
  return office
    .getData()
    .orders.flatMap(({ entries }) => entries.filter(entry => entry.invoicedAt !== null))
    .map(entry => JSON.stringify([entry.id, entry.durationMin, pickEntryContent(entry)]));
}

function getTotals(phone: TestPhone, orderId: string, employeeName: string) {
  const entries = phone
    .getOrder(orderId)
    .entries.filter(entry => entry.employeeName === employeeName);
  const materials = sumMaterials(entries.flatMap(entry => entry.materials))
    .map(({ name, quantity, unit }) => `${quantity} ${unit} ${name.toLowerCase()}`)
    .sort();
  return { employeeName, minutes: sumDurationMinutes(entries), materials };
}

function expectEqualTotals({ office, employees, orderIds }: SimulatedPhones) {
  const listTotals = (getPhone: (employee: TestPhone) => TestPhone) =>
    employees.flatMap(employee =>
      orderIds.map(id => getTotals(getPhone(employee), id, employee.getProfile().displayName)),
    );
  expect(listTotals(() => office)).toEqual(listTotals(employee => employee));
}

async function expectInvoicedEntriesKept(office: TestPhone, act: () => Promise<void>) {
  const invoicedEntries = listInvoicedEntries(office);
  await act();
  expect(listInvoicedEntries(office)).toEqual(expect.arrayContaining(invoicedEntries));
}

async function simulateEvents(events: readonly SimulationEvent[]) {
  const phones = await startSimulatedPhones();
  const { office, employees, orderIds, messages } = phones;
  for (const event of events) {
    const act = () => applyEvent(phones, event);
    await (event.type === 'undoInvoicing' ? act() : expectInvoicedEntriesKept(office, act));
  }

  const lastMails = await Promise.all(
    employees.flatMap(({ sendTimes }) => orderIds.map(sendTimes)),
  );
  await expectInvoicedEntriesKept(office, () => importMessages(office, lastMails));
  expectEqualTotals(phones);

  await expectInvoicedEntriesKept(office, () => importMessages(office, messages));
  expectEqualTotals(phones);

  for (const phone of [office, ...employees]) {
    expect((await startPhone(phone.services)).getData()).toEqual(phone.getData());
  }
}

test(
  "gives the office each employee's totals and keeps invoiced hours, when mails are lost, repeated and reordered",
  async () => {
    const events = fc.array(eventArbitrary, { maxLength: 80, size: 'max' });
    await fc.assert(fc.asyncProperty(events, simulateEvents), getRunParameters(200));
  },
  PROPERTY_TIMEOUT_MS,
);
