import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { feedKeys } from './feedKeys';

/** `activeUpload` is `{ draftId, ratio }` while a draft is being published, for every component. */
export function useActiveUpload() {
  const queryClient = useQueryClient();
  const queryKey = feedKeys.activeUpload;
  const { data } = useQuery({ queryKey, queryFn: skipToken, meta: { isTransient: true } });
  return {
    activeUpload: data,
    setActiveUpload: (upload) => queryClient.setQueryData(queryKey, upload),
  };
}
