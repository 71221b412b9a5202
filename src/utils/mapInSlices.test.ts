import { mapInSlices } from './mapInSlices';
import { fail, succeed } from './result';

const options = { getWeight: (item: number) => item, sliceWeight: 4 };

test('maps each item with its index', async () => {
  const result = await mapInSlices([4, 5], (item, index) => succeed(item * 10 + index), options);

  expect(result).toEqual(succeed([40, 51]));
});

test('reports the mapped share of the weight after each slice', async () => {
  const onProgress = jest.fn();

  await mapInSlices([2, 2, 8, 4], succeed, { ...options, onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75], [1]]);
});

test('lets a pending timer run between two slices', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await mapInSlices([4, 5], item => succeed(events.push(`item ${item}`)), options);

  expect(events).toEqual(['item 4', 'timer', 'item 5']);
});

test('stops at the first failure', async () => {
  const mapItem = jest.fn(() => fail('valueInvalid'));

  const result = await mapInSlices([1, 1], mapItem, options);

  expect(result).toEqual(fail('valueInvalid'));
  expect(mapItem).toHaveBeenCalledTimes(1);
});
