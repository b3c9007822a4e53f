import { useAccount } from '../../../api/AccountProvider';
import { useMatchRecords } from '../../history/hooks/useMatchRecords';
import { useRelations } from '../../players/hooks/useRelations';

const MAX_RECENT_PARTNER_COUNT = 5;

/** Recent partners, then the other followed players, without `excludedIds` or blocked players. */
export function useSuggestedPlayerIds(excludedIds) {
  const { userId } = useAccount();
  const { followedUserIds, hiddenUserIds } = useRelations();
  const { items: records } = useMatchRecords(userId);
  const isAvailable = (id) => !excludedIds.includes(id) && !hiddenUserIds.includes(id);
  const recentIds = [...new Set(records.map((record) => record.partnerId))]
    .filter(isAvailable)
    .slice(0, MAX_RECENT_PARTNER_COUNT);

  return {
    recentIds,
    followedIds: followedUserIds.filter((id) => isAvailable(id) && !recentIds.includes(id)),
  };
}
