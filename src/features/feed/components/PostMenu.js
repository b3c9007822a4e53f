import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { SafetyMenu } from '../../safety/components/SafetyMenu';
import { useAuthor } from '../hooks/useAuthor';
import { useDeletePost } from '../hooks/useDeletePost';

/** Delete for the author, Report and Block for everyone else. */
export function PostMenu({ post, isVisible, onClose }) {
  const { t } = useTranslation();
  const { isOwn } = useAuthor(post);
  const confirmAndDelete = useDeletePost();

  if (!isOwn) {
    return (
      <SafetyMenu
        isVisible={isVisible}
        onClose={onClose}
        targetType={post.kind === 'story' ? 'story' : 'post'}
        targetId={post.id}
        blockableUserId={post.authorType === 'user' ? post.authorId : undefined}
      />
    );
  }
  const deleteAction = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () => confirmAndDelete(post),
  };
  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`feed.kinds.${post.kind}`)}
      actions={[deleteAction]}
    />
  );
}
