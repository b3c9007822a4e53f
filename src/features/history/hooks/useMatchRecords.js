import { useAccount } from '../../../api/AccountProvider';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { fetchMatchRecords } from '../api/history';
import { historyKeys } from './historyKeys';

/** A player's validated matches, latest played first. `filters` are those of `matchRecordsQuery`. */
export function useMatchRecords(userId, filters = {}, pageSize = undefined) {
  const { firebase } = useAccount();
  return usePagedQuery({
    queryKey: historyKeys.records(userId, filters, pageSize),
    fetchPage: (cursor) =>
      fetchMatchRecords(firebase, { userId, ...filters }, { cursor, pageSize }),
    meta: { dependsOnResults: true },
  });
}
