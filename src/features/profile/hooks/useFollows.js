import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useRelations } from '../../players/hooks/useRelations';
import { fetchFollowsPage } from '../api/follows';
import { profileKeys } from './profileKeys';

/** An unfollowed row stays until the list opens again, so that a wrong tap can be undone. */
export function useFollows(userId, listName) {
  const { firebase } = useAccount();
  const { hiddenUserIds } = useRelations();
  const { query, items } = usePagedQuery({
    queryKey: profileKeys.follows(userId, listName),
    fetchPage: (cursor) => fetchFollowsPage(firebase, { userId, listName }, cursor),
    refetchOnMount: 'always',
  });
  return { query, items: items.filter(({ id }) => !hiddenUserIds.includes(id)) };
}
