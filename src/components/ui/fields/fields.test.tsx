import { valibotResolver } from '@hookform/resolvers/valibot';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { pickDate, pickTime } from '../../../../test/pickers';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../Button';
import { DateField } from './DateField';
import { FormTextField } from './FormTextField';
import { TimeField } from './TimeField';

const nameSchema = v.object({ name: v.pipe(v.string(), v.maxLength(40, 'nameTooLong')) });

function FormWithLongName() {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(nameSchema),
    defaultValues: { name: 'x'.repeat(41) },
  });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

test("translates a schema's error code beneath the text field", async () => {
  renderComponent(<FormWithLongName />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/40 characters/);
});

test('reports the picked local date, not its date in UTC', async () => {
  const handleChange = jest.fn();
  renderComponent(<DateField label="Date" value={null} onChange={handleChange} />);

  await pickDate('Date', '2027-01-15');

  expect(handleChange).toHaveBeenCalledWith('2027-01-15');
});

test.each([
  { pickedTime: '7:5', expected: '07:05' },
  { pickedTime: '24:30', expected: '00:30' },
])('reports the picked time $pickedTime as $expected', async ({ pickedTime, expected }) => {
  const handleChange = jest.fn();
  renderComponent(<TimeField label="Start" value={null} onChange={handleChange} />);

  await pickTime('Start', pickedTime);

  expect(handleChange).toHaveBeenCalledWith(expected);
});
