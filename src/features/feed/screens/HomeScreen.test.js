import { screen } from '@testing-library/react-native';
import { buildMatch } from '../../../../functions/testing/buildMatch';
import { buildPlayer, renderWithProviders } from '../../../testing/renderWithProviders';
import { matchKeys } from '../../matches/hooks/matchKeys';
import { buildFeedCache, buildPost, buildStory } from '../testing/feedData';
import { HomeScreen } from './HomeScreen';

function renderHome(content, otherCachedData = []) {
  const cachedData = [...buildFeedCache(content), ...otherCachedData];
  return renderWithProviders(<HomeScreen />, { cachedData });
}

test('an empty feed suggests following players or clubs', async () => {
  await renderHome({});
  expect(screen.getByText('Follow players or clubs')).toBeOnTheScreen();
});

test('a caption with markup, emoji and a URL stays text', async () => {
  const caption = '<b>Vamos</b> 🔥 {{name}} $t(common.back) https://example.com/?a=1&b=2';
  await renderHome({ posts: [buildPost({ caption })] });
  expect(screen.getByText(caption).children).toEqual([caption]);
});

test('a linked match shows as a score card', async () => {
  const players = ['camille', 'leo', 'hugo', 'ines'].map((id) => buildPlayer({ id }));
  const match = buildMatch({ players, state: 'validated' });
  await renderHome({ posts: [buildPost({ matchId: 'match' })] }, [
    [matchKeys.detail('match'), match],
  ]);
  expect(screen.getByLabelText(/^Camille \/ Léo, .*6, 6$/)).toBeOnTheScreen();
});

test('the story bar marks an unseen story', async () => {
  await renderHome({ stories: [buildStory()] });
  expect(screen.getByRole('button', { name: 'Léo Bernard, new story' })).toBeOnTheScreen();
});
