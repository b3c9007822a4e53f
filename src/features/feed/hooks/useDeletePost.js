import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useDialog, useToast } from '../../../components';
import { deletePost } from '../api/posts';
import { feedKeys } from './feedKeys';

function removeFromPages(data, postId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== postId),
  });
  return data?.pages && { ...data, pages: data.pages.map(removeFromPage) };
}

/** Returns `confirmAndDelete(post)`. */
export function useDeletePost() {
  const { t } = useTranslation();
  const { firebase } = useAccount();
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    mutationFn: (post) => deletePost(firebase, post.id),
    onSuccess: (_result, { id, kind, authorType, authorId }) => {
      for (const queryKey of [feedKeys.home, feedKeys.author(authorType, authorId)]) {
        queryClient.setQueriesData({ queryKey }, (data) => removeFromPages(data, id));
      }
      showToast(t('feed.delete.done', { context: kind }));
    },
    onError: showError,
  });

  return async function confirmAndDelete(post) {
    const isConfirmed = await confirm({
      title: t('feed.delete.title', { context: post.kind }),
      message: t('feed.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate(post);
    }
  };
}
