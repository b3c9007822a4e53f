import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Text } from '../layout/Text';
import { PagedList } from './PagedList';

function renderList(query, items = []) {
  return renderWithProviders(
    <PagedList
      query={query}
      items={items}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      header={<Text>Header</Text>}
      empty={<Text>Nothing yet</Text>}
    />,
  );
}

const pressRetry = () => fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

test('shows the header and a skeleton while loading', async () => {
  await renderList({ fetchStatus: 'fetching' });
  expect(screen.getByText('Header')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for an empty result', async () => {
  await renderList({ data: [] });
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('reports no connection when offline without cached data', async () => {
  await renderList({ fetchStatus: 'paused' });
  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('retries a failed query', async () => {
  const refetch = jest.fn();
  await renderList({ error: new Error('Query failed'), refetch });
  pressRetry();
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('fetches the next page when every loaded item is filtered out', async () => {
  const fetchNextPage = jest.fn();
  await renderList({ data: { pages: [[]] }, hasNextPage: true, fetchNextPage });
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('fetches a failed page again only on retry', async () => {
  const fetchNextPage = jest.fn();
  const items = [{ id: 'first' }];
  await renderList(
    { data: { pages: [items] }, hasNextPage: true, isFetchNextPageError: true, fetchNextPage },
    items,
  );
  pressRetry();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
