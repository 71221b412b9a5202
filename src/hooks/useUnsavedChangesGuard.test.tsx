import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/layout/Screen';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Screen title="List" />;
}

function ChangedFormScreen() {
  const navigation = useNavigation();
  const { allowLeaving } = useUnsavedChangesGuard(true);

  function handleSavePress() {
    allowLeaving();
    navigation.goBack();
  }

  return <Screen title="Form" footer={<Button label="Save" onPress={handleSavePress} />} />;
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  renderComponent(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={ChangedFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

test('stays on a changed form when the user keeps editing', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByRole('heading')).toHaveTextContent('Form');
});

test('leaves a changed form when the user discards it', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('heading')).toHaveTextContent('List');
});

test('leaves without a question after a save', async () => {
  await pressButton('Save');

  expect(screen.getByRole('heading')).toHaveTextContent('List');
});
