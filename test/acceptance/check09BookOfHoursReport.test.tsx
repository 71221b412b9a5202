import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { startOfficePhone } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { openHours } from '../screens/hours/openHours';

/** Rounding each 20-minute entry on its own would give 0.33 four times, and a sum of 5.32. */
async function openBookOfThisWeek() {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  await office.addEntry(orderId, { date: '2027-01-10', start: '08:00', end: '16:00' });
  await office.addEntry(orderId, { date: '2027-01-11', start: '08:00', end: '08:20' });
  await office.addEntry(orderId, { date: '2027-01-11', start: '09:00', end: '09:20' });
  await office.addEntry(orderId, { date: '2027-01-11', start: '10:00', end: '10:20' });
  await office.addEntry(orderId, { date: '2027-01-12', start: '07:30', breakMin: '30' });
  await office.addEntry(orderId, { date: '2027-01-12', manualMinutes: '0:20' });
  return openHours(office);
}

function sumHoursColumn(csvText: string): string {
  const { data } = Papa.parse<{ hours: string }>(csvText, { header: true, skipEmptyLines: true });
  return data.reduce((sum, row) => sum + Number(row.hours), 0).toFixed(2);
}

test('the book of hours for this week shows the daily totals', async () => {
  await openBookOfThisWeek();

  const dayTexts = screen.getAllByText(/^(\w+day \d+ Jan|[1-4]:\d\d h)$/);

  expect(dayTexts.map(text => text.props.children)).toEqual([
    'Tuesday 12 Jan',
    '4:20 h',
    'Monday 11 Jan',
    '1:00 h',
  ]);
});

test('Send report attaches a CSV whose hours sum equals the shown total', async () => {
  const app = await openBookOfThisWeek();
  expect(screen.getByText('5:20 h')).toBeOnTheScreen();

  await pressControl('Send report');
  await pressControl('Send e-mail');

  expect(screen.getByText('5:20 h (5.33)')).toBeOnTheScreen();
  expect(sumHoursColumn(app.services.mailer.getLastAttachment('.csv').text)).toBe('5.33');
});
