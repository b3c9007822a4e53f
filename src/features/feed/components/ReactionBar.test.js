import { AppError } from '@rebond/functions/domain/AppError';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { saveReaction } from '../api/reactions';
import { feedKeys } from '../hooks/feedKeys';
import { buildPost } from '../testing/feedData';
import { ReactionBar } from './ReactionBar';

jest.mock('../api/reactions');

const findFire = (count, checked) =>
  screen.findByRole('checkbox', { name: `On fire, ${count}`, checked });

/** Taps the fire emoji. Its write stays pending until the test settles `write`. */
async function react() {
  const write = {};
  saveReaction.mockImplementation(
    () => new Promise((resolve, reject) => Object.assign(write, { resolve, reject })),
  );
  const { queryClient } = await renderWithProviders(
    <ReactionBar post={buildPost({ reactionCounts: { fire: 2 } })} />,
    { cachedData: [[feedKeys.ownReaction('post'), { emoji: null }]] },
  );
  await userEvent.press(await findFire(2, false));
  return { write, getCachedState: () => queryClient.getQueryState(feedKeys.ownReaction('post')) };
}

test('a reaction shows before it is saved', async () => {
  await react();
  expect(await findFire(3, true)).toBeOnTheScreen();
});

test('a failed reaction rolls back and says why', async () => {
  const { write } = await react();
  await findFire(3, true);
  await act(async () => write.reject(new AppError('offline', 'No network')));
  expect(await findFire(2, false)).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a second tap removes the reaction', async () => {
  await react();
  await userEvent.press(await findFire(3, true));
  expect(saveReaction.mock.lastCall[1]).toEqual({ postId: 'post', userId: 'camille', emoji: null });
});

test('a saved reaction stays counted once', async () => {
  const { write } = await react();
  await act(async () => write.resolve());
  expect(await findFire(3, true)).toBeOnTheScreen();
});

test('the cache that outlives a restart marks an unconfirmed reaction for a new read', async () => {
  const { getCachedState } = await react();
  expect(getCachedState()).toMatchObject({ data: { emoji: null }, isInvalidated: true });
});
