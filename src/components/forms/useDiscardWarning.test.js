import { NavigationContainer, NavigationIndependentTree } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Button } from '../controls/Button';
import { useDiscardWarning } from './useDiscardWarning';

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { index: 1, routes: [{ name: 'List' }, { name: 'Editor' }] };

function ListScreen() {
  return null;
}

function EditorScreen({ navigation }) {
  const allowRemoval = useDiscardWarning(true);
  function save() {
    allowRemoval();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Back" onPress={navigation.goBack} />
      <Button label="Save" onPress={save} />
    </>
  );
}

function renderEditor() {
  return renderWithProviders(
    <NavigationIndependentTree>
      <NavigationContainer initialState={INITIAL_STATE}>
        <Stack.Navigator>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>,
  );
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('asks before leaving a screen with edits', async () => {
  await renderEditor();
  pressButton('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('leaves once the edits are discarded', async () => {
  await renderEditor();
  pressButton('Back');
  pressButton('Discard');
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.queryByText('Save')).toBeNull();
});

test('leaves without asking when navigation follows allowRemoval in the same tick', async () => {
  await renderEditor();
  pressButton('Save');
  expect(screen.queryByText('Save')).toBeNull();
});
