import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState, Header, IconButton, PagedList, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { DayLabel } from '../components/DayLabel';
import { NotificationRow } from '../components/NotificationRow';
import { PermissionNotice } from '../components/PermissionNotice';
import { useInbox } from '../hooks/useInbox';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useOpenPath } from '../hooks/useOpenPath';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPath = useOpenPath();
  const permission = useNotificationPermission();
  const { query, notifications, hasUnread, markOneMutation, markAllMutation } = useInbox();

  function openNotification({ id, isRead, path }) {
    if (!isRead) {
      markOneMutation.mutate(id);
    }
    openPath(path);
  }

  function renderNotification({ item, index }) {
    const isFirstOfDay = !isSameDay(item.createdAt, notifications[index - 1]?.createdAt ?? 0);
    return (
      <>
        {isFirstOfDay && <DayLabel time={item.createdAt} />}
        <NotificationRow notification={item} onPress={() => openNotification(item)} />
      </>
    );
  }

  const actions = (
    <>
      {hasUnread && (
        <IconButton
          icon="check-all"
          label={t('notifications.markAllAsRead')}
          disabled={markAllMutation.isPending}
          onPress={markAllMutation.mutate}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('notifications.settings.title')}
        onPress={() => navigation.push('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('notifications.title')} actions={actions} />}>
      <PagedList
        query={query}
        items={notifications}
        renderItem={renderNotification}
        gap={spacing.xs}
        contentContainerStyle={styles.content}
        header={permission.isMissing && <PermissionNotice permission={permission} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
            actionLabel={t('notifications.empty.action')}
            onAction={() => navigation.push('Partners')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
