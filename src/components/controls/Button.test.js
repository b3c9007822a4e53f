import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Button } from './Button';

async function renderSlowButton() {
  let resolveSave;
  const save = jest.fn(
    () =>
      new Promise((resolve) => {
        resolveSave = resolve;
      }),
  );
  await renderWithProviders(<Button label="Save" onPress={save} />);
  return { save, finishSave: () => act(async () => resolveSave()) };
}

const getButton = () => screen.getByRole('button', { name: 'Save' });

test('submits once on a double tap', async () => {
  const { save } = await renderSlowButton();
  const button = getButton();
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
});

test('is busy until the promise settles', async () => {
  const { finishSave } = await renderSlowButton();
  fireEvent.press(getButton());
  expect(getButton()).toBeBusy();
  await finishSave();
  expect(getButton()).not.toBeBusy();
});
