import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ListRow } from './ListRow';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

test('deletes without a swipe when a screen reader runs the action', () => {
  const handleDelete = jest.fn();
  renderComponent(
    <SwipeToDeleteRow deleteLabel="Delete Tiling" onDelete={handleDelete}>
      {actionProps => <ListRow {...actionProps} title="Tiling" onPress={jest.fn()} />}
    </SwipeToDeleteRow>,
  );

  fireEvent(screen.getByRole('button', { name: 'Tiling' }), 'accessibilityAction');

  expect(handleDelete).toHaveBeenCalledTimes(1);
});
