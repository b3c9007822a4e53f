import { AppError } from '@rebond/functions/domain/AppError';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { saveReaction } from '../api/reactions';
import { buildPost } from '../testing/feedData';
import { ReactionBar } from './ReactionBar';

jest.mock('../api/reactions');

const findFire = (count, checked) =>
  screen.findByRole('checkbox', { name: `On fire, ${count}`, checked });

/** Taps the fire emoji, and returns the function that fails its pending write. */
async function react() {
  let rejectWrite;
  saveReaction.mockImplementation(() => new Promise((_resolve, reject) => (rejectWrite = reject)));
  await renderWithProviders(<ReactionBar post={buildPost({ reactionCounts: { fire: 2 } })} />);
  await userEvent.press(await findFire(2, false));
  return () => rejectWrite(new AppError('offline', 'No network'));
}

test('a reaction shows before it is saved', async () => {
  await react();
  expect(await findFire(3, true)).toBeOnTheScreen();
});

test('a failed reaction rolls back and says why', async () => {
  const failWrite = await react();
  await findFire(3, true);
  await act(async () => failWrite());
  expect(await findFire(2, false)).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a second tap removes the reaction', async () => {
  await react();
  await userEvent.press(await findFire(3, true));
  expect(saveReaction.mock.lastCall[1]).toEqual({ postId: 'post', userId: 'camille', emoji: null });
});
