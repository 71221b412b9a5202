import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import type { DateRange, IsoDate, TimeOfDay } from '../src/types/time';
import { requireValue } from './factories/unwrap';

// The calendar and the clock face need a measured layout, so tests answer in their place.
function confirmPicker(choice: object) {
  fireEvent(screen.UNSAFE_getByType(Modal), 'confirm', choice);
}

function openField(label: string) {
  return userEvent.press(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
}

function toLocalMidnight(date: IsoDate): Date {
  return new Date(`${date}T00:00:00`);
}

export async function pickDate(fieldLabel: string, date: IsoDate): Promise<void> {
  await openField(fieldLabel);
  confirmPicker({ date: toLocalMidnight(date) });
}

export async function pickTime(fieldLabel: string, time: TimeOfDay): Promise<void> {
  const [hours, minutes] = time.split(':').map(Number);
  await openField(fieldLabel);
  const hoursInput = requireValue(screen.getAllByPlaceholderText('00')[0]);
  fireEvent(hoursInput, 'change', { hours, minutes });
  await userEvent.press(screen.getByRole('button', { name: 'OK' }));
}

/** Answers a range picker that is already open. */
export function confirmDateRange({ firstDate, lastDate }: DateRange): void {
  confirmPicker({ startDate: toLocalMidnight(firstDate), endDate: toLocalMidnight(lastDate) });
}
