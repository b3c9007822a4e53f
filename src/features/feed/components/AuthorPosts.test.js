import { EMPTY_RELATIONS } from '@rebond/functions/domain/profile';
import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { playerKeys } from '../../players/hooks/playerKeys';
import { feedKeys } from '../hooks/feedKeys';
import { buildPost } from '../testing/feedData';
import { AuthorPosts } from './AuthorPosts';

function renderPosts(hiddenUserIds) {
  const page = { items: [buildPost({ caption: 'Vamos' })], nextCursor: null };
  const cachedData = [
    [playerKeys.relations, { ...EMPTY_RELATIONS, hiddenUserIds }],
    [feedKeys.authorPosts('user', 'leo'), { pages: [page], pageParams: [null] }],
  ];
  return renderWithProviders(<AuthorPosts authorType="user" authorId="leo" />, { cachedData });
}

test("lists an author's posts", async () => {
  await renderPosts([]);
  expect(screen.getByText('Vamos')).toBeOnTheScreen();
});

test('lists nothing of a blocked author', async () => {
  await renderPosts(['leo']);
  expect(screen.queryByText('Vamos')).toBeNull();
});
